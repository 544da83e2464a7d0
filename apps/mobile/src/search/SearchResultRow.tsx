import { memo, type ReactNode } from 'react';

import { useCustomerTitle } from '../customers/useCustomerTitle';
import { ConversationRowLayout } from '../inbox/ConversationRowLayout';
import { RowPreview } from '../inbox/RowPreview';
import { usePreviewText } from '../inbox/usePreviewText';
import { usePlainText } from '../messages/usePlainText';
import { formatPhone } from '../rules/phoneFormat';
import { formatSnippet } from '../rules/snippet';
import { useStoredRow } from '../session/sessionContext';
import { HighlightedText } from './HighlightedText';
import { getMatchTime, type SearchMatch } from './searchItems';

interface SearchResultRowProps {
  match: SearchMatch;
  pattern: string;
}

export const SearchResultRow = memo(function SearchResultRow({
  match,
  pattern,
}: SearchResultRowProps): ReactNode {
  const conversation = useStoredRow('conversations', match.conversation.id) ?? match.conversation;
  const phone = conversation.customer_phone;
  const name = useCustomerTitle(conversation);
  const previewText = usePreviewText(conversation);
  const { message } = match;
  const snippet = usePlainText(message?.snippet ?? '', conversation.id);
  const detail = message ? formatSnippet(snippet, pattern) : phone && formatPhone(phone);

  return (
    <ConversationRowLayout
      conversation={conversation}
      messageId={message?.id}
      title={message ? name : <HighlightedText text={name} pattern={pattern} />}
      timestamp={getMatchTime(match)}
    >
      <RowPreview color="textSubtle">
        {detail ? <HighlightedText text={detail} pattern={pattern} /> : previewText}
      </RowPreview>
    </ConversationRowLayout>
  );
});
