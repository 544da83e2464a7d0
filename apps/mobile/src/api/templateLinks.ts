import type { NewTemplateLinkRequest, TemplateLink } from '@baton/contracts';

import { type ApiClient, postJson } from './client';

export function createTemplateLink(
  api: ApiClient,
  recipient: NewTemplateLinkRequest
): Promise<TemplateLink> {
  return postJson(api, '/template-links', recipient);
}
