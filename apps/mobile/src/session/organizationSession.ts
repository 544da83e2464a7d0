import type { Event, Membership, ThreadViewers } from '@baton/contracts';

import { type ApiClient, createApiClient } from '../api/client';
import type { ApiError } from '../api/errors';
import type { SocketConnection, Transport } from '../api/transport';
import type { Device } from '../native/device';
import type { LifecycleState } from '../native/lifecycle';
import { createOrganizationStore, type OrganizationStore } from '../state/store';
import { type AttachmentCache, createAttachmentCache } from '../sync/attachmentCache';
import { openComposerStorage } from '../sync/composerStorage';
import { openDiskCache } from '../sync/diskCache';
import { trackErasedConversations } from '../sync/erasedConversations';
import { createEventSync, type EventSync } from '../sync/eventSync';
import { openOutbox, type Outbox } from '../sync/outbox';
import { createPhotoUploads, type PhotoUploads } from '../sync/photoUploads';
import { createRowRetention, type RowRetention } from '../sync/rowRetention';
import { trackUnsentPhotos } from '../sync/unsentPhotos';

/**
 * Everything that belongs to one open organization. Nothing in it is reused after a switch, so a
 * late response can reach only a discarded store.
 */
export interface OrganizationSession {
  membership: Membership;
  api: ApiClient;
  store: OrganizationStore;
  retention: RowRetention;
  events: EventSync;
  outbox: Outbox;
  attachments: AttachmentCache;
  photoUploads: PhotoUploads;
  socket: SocketConnection;
  /** Resolves once the session can no longer write to disk. */
  close: () => Promise<void>;
}

interface SessionOptions {
  device: Device;
  transport: Transport;
  serverUrl: string;
  token: string;
  membership: Membership;
  /** Called when the token or the membership is no longer valid. */
  onAccessLost: (error: ApiError) => void;
}

export function buildStorageScope(serverUrl: string, membership: Membership): string {
  return `${serverUrl} ${membership.user_id} ${membership.org_id}`;
}

/** Resolves once the cache is loaded, without waiting for the network. */
export async function openOrganizationSession(
  options: SessionOptions
): Promise<OrganizationSession> {
  const { device, transport, serverUrl, token, membership } = options;
  const orgId = membership.org_id;
  const scope = buildStorageScope(serverUrl, membership);
  const abortController = new AbortController();
  const { signal } = abortController;

  const store = createOrganizationStore();
  const api = createApiClient({
    transport,
    serverUrl,
    token,
    orgId,
    signal,
    onResult: handleResult,
  });
  const retention = createRowRetention(store);
  const events = createEventSync(api, store, signal);
  const cache = await openDiskCache(device.storage.cache, scope, store);
  const attachments = createAttachmentCache({ api, files: device.files, store, signal });
  const directory = device.files.unsentPhotos;
  const photoUploads = createPhotoUploads({ api, directory, signal, onTimeout: handleResult });
  const outbox = await openOutbox({
    api,
    device,
    store,
    attachments,
    photoUploads,
    storageKey: scope,
    signal,
  });
  const composerStorage = await openComposerStorage({
    storage: device.storage.outbox,
    storageKey: `${scope} composers`,
    store,
    signal,
  });
  await trackUnsentPhotos(store, directory, photoUploads);
  trackErasedConversations({ api, store, outbox, signal });
  const socket = transport.createSocket({
    url: serverUrl,
    auth: { token, org_id: orgId },
    onConnect: () => handleSocketChange(false),
    onDisconnect: () => handleSocketChange(true),
    onEvent: handleSocketEvent,
  });
  const subscriptions = [
    device.network.subscribe(handleNetworkChange),
    device.lifecycle.subscribe(handleLifecycleChange),
  ];

  function synchronizeState(): void {
    if (store.getState().hasNetwork) {
      void events.catchUp();
      void outbox.flush();
    }
  }

  function handleResult(error: ApiError | null): void {
    const isServerFailing = error?.isUnreachable ?? false;
    if (isServerFailing !== store.getState().isServerFailing) {
      store.setState({ isServerFailing });
      // Catch-up repeats until it succeeds, and so detects the server's recovery.
      void events.catchUp();
    }
    if (error && (error.status === 401 || error.code === 'membership_required')) {
      options.onAccessLost(error);
    }
  }

  function handleSocketEvent(name: string, payload: unknown): void {
    if (name === 'thread:viewers') {
      store.setState({ viewers: payload as ThreadViewers });
    } else {
      events.applyLiveEvent(payload as Event);
    }
  }

  function handleSocketChange(isSocketLost: boolean): void {
    store.setState({ isSocketLost });
    // After a disconnect too: the response shows whether the server revoked our access.
    synchronizeState();
  }

  function handleNetworkChange(hasNetwork: boolean): void {
    store.setState({ hasNetwork });
    if (hasNetwork) {
      socket.connect();
      synchronizeState();
    } else {
      socket.disconnect();
    }
  }

  function handleLifecycleChange(state: LifecycleState): void {
    if (state === 'active') {
      handleNetworkChange(store.getState().hasNetwork);
    } else {
      void cache.saveNow();
    }
  }

  async function close(): Promise<void> {
    abortController.abort();
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket.disconnect();
    await Promise.all([
      cache.close(),
      composerStorage.close(),
      outbox.waitForWrites(),
      attachments.waitForWrites(),
    ]);
  }

  return {
    membership,
    api,
    store,
    retention,
    events,
    outbox,
    attachments,
    photoUploads,
    socket,
    close,
  };
}
