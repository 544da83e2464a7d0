import { stripMarkup } from '../rules/whatsAppMarkup';
import { useHasMarkup } from './useHasMarkup';

/** Returns the `text` of a message as the customer reads it, for a view that has no formatting. */
export function usePlainText(text: string, conversationId: string): string {
  return useHasMarkup(conversationId) ? stripMarkup(text) : text;
}
