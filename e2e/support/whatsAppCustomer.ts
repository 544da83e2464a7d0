import type { TestOrganization } from './organizations';
import { requestJson } from './requestJson';
import { getUrl } from './stack';

interface MessageFields {
  type?: string;
  text?: string;
  hours_ago?: number;
  target_id?: string;
}

/** A WhatsApp customer that the stand-in plays. */
export function createWhatsAppCustomer(organization: TestOrganization, name = 'James Whitfield') {
  const { phone_number_id } = organization.whatsapp;
  const identity = { phone_number_id, customer: '14155550134', name };
  return {
    name,
    sendMessage: (fields: MessageFields): Promise<{ id: string }> =>
      requestJson('POST', getUrl('standIn', '/whatsapp/messages'), { ...identity, ...fields }),
    failNextReply: (failure: string) =>
      requestJson('POST', getUrl('standIn', '/whatsapp/failures'), { phone_number_id, failure }),
    listSentBodies: (): Promise<object[]> =>
      requestJson('GET', getUrl('standIn', `/whatsapp/sent?phone_number_id=${phone_number_id}`)),
  };
}

export type WhatsAppCustomer = ReturnType<typeof createWhatsAppCustomer>;
