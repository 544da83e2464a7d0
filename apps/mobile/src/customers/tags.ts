import type { PatchedCustomerChangesRequest } from '@baton/contracts';

import { buildSearchPattern, matchesPattern } from '../rules/textMatching';

const MAX_SUGGESTION_COUNT = 8;

/** Returns `tags` unchanged if `text` is blank, or differs from one of them only in case. */
export function appendTag(tags: string[], text: string): string[] {
  const tag = text.trim();
  return tag === '' || hasTag(tags, tag) ? tags : [...tags, tag];
}

/** Sending the difference, not `tags`, keeps the tags that a colleague changes meanwhile. */
export function diffTags(
  initialTags: string[],
  tags: string[]
): Pick<PatchedCustomerChangesRequest, 'added_tags' | 'removed_tags'> {
  return {
    added_tags: tags.filter(tag => !initialTags.includes(tag)),
    removed_tags: initialTags.filter(tag => !tags.includes(tag)),
  };
}

export function suggestTags(frequentTags: string[], currentTags: string[], text: string): string[] {
  const pattern = buildSearchPattern(text);
  return frequentTags
    .filter(tag => !hasTag(currentTags, tag))
    .filter(tag => text.trim() === '' || matchesPattern(tag, pattern))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function hasTag(tags: string[], tag: string): boolean {
  return tags.some(item => item.toLowerCase() === tag.toLowerCase());
}
