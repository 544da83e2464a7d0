import type { TFunction } from 'i18next';

import { ApiError, getErrorCode } from './errors';

/** Returns text for the user. The server's `message` is for developers, and is never shown. */
export function describeError(error: unknown, t: TFunction): string {
  const memberName = error instanceof ApiError ? error.body.member_name : undefined;
  return describeErrorCode(getErrorCode(error), t, memberName);
}

export function describeErrorCode(code: string, t: TFunction, memberName?: string): string {
  return t(`errors.${code}`, {
    defaultValue: t('errors.unknown'),
    context: memberName && 'byMember',
    memberName,
  });
}
