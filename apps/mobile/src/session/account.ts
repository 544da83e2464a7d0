import type { Membership, Session } from '@baton/contracts';
import { createStore, type StoreApi } from 'zustand';

import { type ApiClient, createApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { fetchMemberships, revokeSession } from '../api/sessions';
import type { Transport } from '../api/transport';
import type { Device } from '../native/device';
import { countUnsentMessages } from '../state/composers';
import { createSerialQueue } from '../sync/serialQueue';
import {
  deleteAccount,
  deleteCachedData,
  deleteUnsentMessages,
  findMembershipWithUnsentMessages,
  readAccount,
  writeAccount,
} from './accountStorage';
import { type AppLock, createAppLock } from './appLock';
import { startLocaleSync } from './localeSync';
import { openOrganizationSession, type OrganizationSession } from './organizationSession';
import { createPreferences, type Preferences } from './preferences';

export interface AccountState {
  isRestoring: boolean;
  credentials: Session | null;
  memberships: Membership[];
  session: OrganizationSession | null;
  /** Why the server ended the previous session, for the screen that follows it. */
  lostAccess: 'token' | 'membership' | null;
  /** The e-mail of the session that the server ended, for Sign-in to offer. Otherwise empty. */
  previousEmail: string;
}

/** Asks whether to discard messages that could not be sent, or are still in a composer. */
export type ConfirmDiscard = (unsentCount: number) => Promise<boolean>;

interface AccountOptions {
  device: Device;
  transport: Transport;
  allowsHttp: boolean;
  defaultServerUrl?: string;
}

/** Who is signed in on this device, and which organization is open. It outlives every screen. */
export interface Account extends Pick<AccountOptions, 'transport' | 'allowsHttp'> {
  store: StoreApi<AccountState>;
  preferences: Preferences;
  lock: AppLock;
  /** Returns a client for calls that name no organization. */
  createClient: (token?: string) => ApiClient;
  signIn: (credentials: Session) => Promise<void>;
  refreshMemberships: () => Promise<void>;
  /** Resolves to false if the member stays for their unsent messages. */
  switchOrganization: (membership: Membership, confirmDiscard: ConfirmDiscard) => Promise<boolean>;
  signOut: (confirmDiscard: ConfirmDiscard) => Promise<void>;
}

export function createAccount({
  device,
  transport,
  allowsHttp,
  defaultServerUrl = '',
}: AccountOptions): Account {
  const preferences = createPreferences(device.storage.settings, defaultServerUrl);
  startLocaleSync(device, preferences);
  const store = createStore<AccountState>(() => ({
    isRestoring: true,
    credentials: null,
    memberships: [],
    session: null,
    lostAccess: null,
    previousEmail: '',
  }));
  // Transitions run one at a time, so that a wipe never overlaps the opening of a session.
  const runTransition = createSerialQueue();
  void runTransition(restoreAccount).finally(() => store.setState({ isRestoring: false }));

  function getServerUrl(): string {
    return preferences.store.getState().serverUrl;
  }

  function createClient(token?: string): ApiClient {
    return createApiClient({ transport, serverUrl: getServerUrl(), token });
  }

  async function restoreAccount(): Promise<void> {
    const [stored] = await Promise.all([readAccount(device), preferences.loadValues()]);
    if (!stored) {
      return deleteCachedData(device);
    }
    const { credentials, memberships, activeOrgId } = stored;
    await openSession(
      credentials,
      memberships,
      memberships.find(item => item.org_id === activeOrgId)
    );
    // Offline, the stored memberships serve until the next refresh.
    void Promise.allSettled([refreshMemberships()]);
  }

  async function signIn(credentials: Session): Promise<void> {
    const { results: memberships } = await fetchMemberships(createClient(credentials.token));
    await runTransition(async () => {
      const previousMembership = await findMembershipWithUnsentMessages(
        device,
        getServerUrl(),
        memberships
      );
      if (!previousMembership) {
        await deleteUnsentMessages(device);
      }
      await device.secureStorage.setSessionToken(credentials.token);
      const onlyMembership = memberships.length === 1 ? memberships[0] : undefined;
      await openSession(credentials, memberships, previousMembership ?? onlyMembership);
    });
  }

  /** Without `membership`, the app shows the organization picker. */
  async function openSession(
    credentials: Session,
    memberships: Membership[],
    membership?: Membership
  ): Promise<void> {
    await writeAccount(device, {
      credentials,
      memberships,
      activeOrgId: membership?.org_id ?? null,
    });
    const session = membership
      ? await openOrganizationSession({
          device,
          transport,
          serverUrl: getServerUrl(),
          token: credentials.token,
          membership,
          onAccessLost: error =>
            void (error.status === 401
              ? handleTokenLoss(credentials)
              : handleMembershipLoss(membership)),
        })
      : null;
    store.setState({ credentials, memberships, session, lostAccess: null });
  }

  async function closeSession(): Promise<void> {
    await store.getState().session?.close();
    await deleteCachedData(device);
  }

  async function clearAccount(
    signInState: Pick<AccountState, 'lostAccess' | 'previousEmail'>
  ): Promise<void> {
    await Promise.allSettled([deleteAccount(device), closeSession()]);
    store.setState({ credentials: null, memberships: [], session: null, ...signInState });
  }

  /** Keeps the outbox and the composers, which the same user's next sign-in restores. */
  function handleTokenLoss(credentials: Session): Promise<void> {
    return runTransition(async () => {
      if (store.getState().credentials === credentials) {
        await clearAccount({ lostAccess: 'token', previousEmail: credentials.email });
      }
    });
  }

  function handleMembershipLoss(membership: Membership): Promise<void> {
    return runTransition(async () => {
      const { credentials, memberships, session } = store.getState();
      if (credentials && session?.membership === membership) {
        await closeSession();
        await deleteUnsentMessages(device);
        await openSession(
          credentials,
          memberships.filter(item => item.id !== membership.id)
        );
        store.setState({ lostAccess: 'membership' });
      }
    });
  }

  async function refreshMemberships(): Promise<void> {
    const { credentials } = store.getState();
    if (!credentials) {
      return;
    }
    try {
      const { results: memberships } = await fetchMemberships(createClient(credentials.token));
      await runTransition(async () => {
        if (store.getState().credentials === credentials) {
          const activeOrgId = store.getState().session?.membership.org_id ?? null;
          store.setState({ memberships });
          await writeAccount(device, { credentials, memberships, activeOrgId });
        }
      });
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) {
        throw error;
      }
      await handleTokenLoss(credentials);
    }
  }

  /** Sends what is queued, and resolves to true if nothing remains or the member discards it. */
  async function resolveUnsentMessages(confirmDiscard: ConfirmDiscard): Promise<boolean> {
    const { session } = store.getState();
    await session?.outbox.flush();
    const unsentCount = session ? countUnsentMessages(session.store.getState()) : 0;
    return unsentCount === 0 || confirmDiscard(unsentCount);
  }

  async function switchOrganization(
    membership: Membership,
    confirmDiscard: ConfirmDiscard
  ): Promise<boolean> {
    if (store.getState().session?.membership.id === membership.id) {
      return true;
    }
    if (!(await resolveUnsentMessages(confirmDiscard))) {
      return false;
    }
    return runTransition(async () => {
      const { credentials, memberships, session } = store.getState();
      if (credentials && session?.membership.id !== membership.id) {
        await closeSession();
        await deleteUnsentMessages(device);
        await openSession(credentials, memberships, membership);
      }
      return credentials !== null;
    });
  }

  async function signOut(confirmDiscard: ConfirmDiscard): Promise<void> {
    if (!(await resolveUnsentMessages(confirmDiscard))) {
      return;
    }
    await runTransition(async () => {
      const api = createClient(store.getState().credentials?.token);
      await clearAccount({ lostAccess: null, previousEmail: '' });
      await deleteUnsentMessages(device);
      // If the server is unreachable, the token is gone from the device and expires unused.
      void Promise.allSettled([revokeSession(api)]);
    });
  }

  return {
    store,
    preferences,
    lock: createAppLock({ device, preferences, accountStore: store }),
    transport,
    allowsHttp,
    createClient,
    signIn,
    refreshMemberships,
    switchOrganization,
    signOut,
  };
}
