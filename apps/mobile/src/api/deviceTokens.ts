import type { DeviceToken, RegisterDeviceRequest } from '@baton/contracts';

import { type ApiClient, postJson } from './client';

export function postDeviceToken(
  api: ApiClient,
  request: RegisterDeviceRequest
): Promise<DeviceToken> {
  return postJson(api, '/device-tokens', request);
}

export async function deleteDeviceToken(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/device-tokens/${id}`);
}
