import type {
  CodeSignInRequest,
  Health,
  MembershipList,
  PasswordSignInRequest,
  Session,
} from '@baton/contracts';

import { type ApiClient, getJson, postJson } from './client';

export async function isBatonServer(api: ApiClient): Promise<boolean> {
  try {
    const { data } = await api.get<Partial<Health>>('/health', { validateStatus: null });
    return data.database !== undefined;
  } catch {
    return false;
  }
}

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/code', { email });
}

export function verifySignInCode(api: ApiClient, request: CodeSignInRequest): Promise<Session> {
  return postJson(api, '/auth/verify', request);
}

export function verifyPassword(api: ApiClient, request: PasswordSignInRequest): Promise<Session> {
  return postJson(api, '/auth/password', request);
}

export async function confirmPassword(api: ApiClient, password: string): Promise<void> {
  await api.post('/auth/confirm-password', { password });
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.post('/auth/sign-out');
}

export function fetchMemberships(api: ApiClient): Promise<MembershipList> {
  return getJson(api, '/me/memberships');
}
