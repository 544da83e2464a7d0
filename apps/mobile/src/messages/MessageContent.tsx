import type { Message } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { preventLineBreaks } from '../rules/lineBreaks';
import { formatPhone } from '../rules/phoneFormat';
import { Text } from '../ui/Text';
import { ContactCards } from './ContactCards';
import { LocationCard } from './LocationCard';
import { KIND_ICONS } from './messageKinds';
import { MessageLabel } from './MessageLabel';
import { MessageMedia } from './MessageMedia';
import { MessageText } from './MessageText';
import { OrderCard } from './OrderCard';
import { TemplateContent } from './TemplateContent';

export function MessageContent({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { kind, body, conversation_id: conversationId } = message;
  const { location, contacts, order, choice, number_change: numberChange } = message.content;
  const bodyText = <MessageText text={body} conversationId={conversationId} />;

  switch (kind) {
    case 'text':
      return bodyText;
    case 'image':
    case 'voice':
    case 'audio':
    case 'video':
    case 'document':
    case 'sticker':
      return (
        <>
          <MessageMedia kind={kind} message={message} />
          {bodyText}
        </>
      );
    case 'location':
      return location && <LocationCard location={location} />;
    case 'contacts':
      return contacts && <ContactCards contacts={contacts} />;
    case 'order':
      return order && <OrderCard order={order} conversationId={conversationId} />;
    case 'template':
      return <TemplateContent message={message} />;
    case 'choice':
      return (
        <>
          {choice && (
            <MessageLabel icon={KIND_ICONS.choice} text={t(`messages.choices.${choice.type}`)} />
          )}
          {bodyText}
          {choice?.description ? <Detail text={choice.description} /> : null}
        </>
      );
    case 'number_change': {
      const text = numberChange?.phone
        ? t('messages.numberChange', {
            phone: preventLineBreaks(formatPhone(numberChange.phone)),
          })
        : t('messages.kinds.number_change');
      return <MessageLabel icon={KIND_ICONS.number_change} text={text} />;
    }
    case 'deleted':
      return <MessageLabel icon={KIND_ICONS.deleted} text={t('messages.kinds.deleted')} />;
    default:
      // A kind that only a newer server knows still has its plain text in `body`.
      return body === '' ? <Placeholder direction={message.direction} /> : bodyText;
  }
}

function Placeholder({ direction }: Pick<Message, 'direction'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MessageLabel icon={KIND_ICONS.unsupported} text={t('messages.kinds.unsupported')} />
      <Detail text={t(`messages.unsupported.${direction}`)} />
    </>
  );
}

function Detail({ text }: { text: string }): ReactNode {
  return (
    <Text variant="detail" color="textMuted">
      {text}
    </Text>
  );
}
