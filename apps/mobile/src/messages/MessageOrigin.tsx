import type { Message, QuotedMessage, Referral } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactLinks } from '../customers/useContactLinks';
import { useStackNavigation } from '../routes/useStackNavigation';
import { isAllowedUrl } from '../rules/links';
import { useStoredRow } from '../session/sessionContext';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { MessageCard } from './MessageCard';
import { summarizeMessage } from './messageKinds';
import { MessageLabel } from './MessageLabel';
import { useAuthorName } from './useAuthorName';
import { usePlainText } from './usePlainText';

interface QuoteCardProps {
  quote: QuotedMessage;
  conversationId: string;
}

/** What a message answers or came from. It is shown above the content. */
export function MessageOrigin({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { is_forwarded: isForwarded, referral, product_id: productId } = message.content;
  return (
    <>
      {isForwarded && <MessageLabel icon="share" text={t('messages.forwarded')} />}
      {referral && <ReferralCard referral={referral} />}
      {productId ? (
        <MessageLabel icon="tag-outline" text={t('messages.product', { id: productId })} />
      ) : null}
      {message.quoted_message && (
        <QuoteCard quote={message.quoted_message} conversationId={message.conversation_id} />
      )}
    </>
  );
}

function ReferralCard({ referral }: { referral: Referral }): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useContactLinks();
  const { type, headline, body, url } = referral;
  return (
    <MessageCard onPress={url && isAllowedUrl(url) ? () => openUrl(url) : undefined}>
      <MessageLabel icon="bullhorn-outline" text={t(`messages.referrals.${type}`)} />
      {headline !== '' && <Text variant="bodyStrong">{headline}</Text>}
      {body !== '' && (
        <Text variant="detail" color="textMuted" numberOfLines={3}>
          {body}
        </Text>
      )}
    </MessageCard>
  );
}

function QuoteCard({ quote, conversationId }: QuoteCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const authorName = useAuthorName(quote.author_kind, quote.author_id);
  // The original's own row has any edit or deletion that followed the reply.
  const original = useStoredRow('messages', quote.id);
  const text = original ? original.body || original.content.filename : quote.preview;
  const summary = {
    kind: original?.kind ?? quote.kind,
    text: usePlainText(text ?? '', conversationId),
    durationMs: original?.attachment?.duration_ms,
  };

  function showOriginal(): void {
    navigation.navigate('Thread', { conversationId, messageId: quote.id });
  }

  return (
    <MessageCard onPress={original && showOriginal} style={styles.quote}>
      <Text variant="detailStrong" color="accent" numberOfLines={1}>
        {authorName}
      </Text>
      <Text variant="detail" color="textMuted" numberOfLines={2}>
        {summarizeMessage(summary, t)}
      </Text>
    </MessageCard>
  );
}

const useStyles = createStyles(colors => ({
  quote: { borderLeftColor: colors.accent, borderLeftWidth: 3, borderRadius: 6, gap: 0 },
}));
