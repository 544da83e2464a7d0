import { buildConversation } from '../../tests/support/builders';
import { buildSearchItems } from './searchItems';

it('shares 50 rows between customers and messages', () => {
  const results = Array.from({ length: 60 }, () => ({
    conversation: buildConversation(),
    is_customer_match: true,
    message_id: 'message',
    message_created_at: '2027-01-10T10:00:00Z',
    snippet: 'olive',
  }));

  const rows = buildSearchItems(results).filter(item => item.type === 'match');

  expect(rows.filter(row => !row.match.message)).toHaveLength(20);
  expect(rows.filter(row => row.match.message)).toHaveLength(30);
});
