import type { AssistantSettings, Readiness, ReadinessSummary } from '@baton/contracts';

import { type ApiClient, getJson, postJson } from './client';

export function fetchAssistantSettings(api: ApiClient): Promise<AssistantSettings> {
  return getJson(api, '/assistant/settings');
}

export function setAutomationPaused(api: ApiClient, isPaused: boolean): Promise<AssistantSettings> {
  return postJson(api, isPaused ? '/assistant/pause' : '/assistant/resume');
}

export function fetchReadiness(api: ApiClient): Promise<Readiness> {
  return getJson(api, '/assistant/readiness');
}

export function fetchReadinessSummary(api: ApiClient): Promise<ReadinessSummary> {
  return getJson(api, '/assistant/readiness/summary');
}
