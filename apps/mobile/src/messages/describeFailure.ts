import type { Message } from '@baton/contracts';
import type { TFunction } from 'i18next';

const ERROR_CODE_SUFFIX = /\(code \d+\)$/;

/** Returns why a message failed, in the member's words. */
export function describeFailure(message: Message, t: TFunction): string {
  const { failure_reason: reason } = message;
  // A newer server may send a reason that this version of the app does not know.
  const text = t([`messages.failureReasons.${reason ?? 'other'}`, 'messages.failureReasons.other']);
  // `message_refused` covers every unclassified code, so only Meta's own words explain it.
  const detail = message.failure_detail?.replace(ERROR_CODE_SUFFIX, '').trim();
  return reason === 'message_refused' && detail ? t('messages.failureDetail', { detail }) : text;
}
