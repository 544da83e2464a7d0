import { buildConversation } from '../../tests/support/builders';
import { createOrganizationStore, mergeRows } from '../state/store';
import { searchCachedRows } from './searchCachedRows';

it.each([
  ['+55 31 8855-0142', '+5531988550142', '553188550142'],
  ['+52 1 55 5550 0142', '+525555500142', '5215555500142'],
])('finds the WhatsApp spelling %s of the phone %s', (query, phone, waId) => {
  const store = createOrganizationStore();
  const conversation = buildConversation({ customer_phone: phone, customer_wa_id: waId });
  mergeRows(store, 'conversations', [conversation, buildConversation()]);

  const results = searchCachedRows(store.getState(), query);

  expect(results).toMatchObject([{ conversation, is_customer_match: true }]);
});
