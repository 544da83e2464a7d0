import { matchesContact } from './contactMatching';
import { buildSearchPattern } from './textMatching';

const contact = { name: 'Rafael Souza', phone: '+5531988550142', wa_id: '553188550142' };

it.each(['+55 31 98855-0142', '+55 31 8855-0142'])('matches the phone spelled %s', query => {
  expect(matchesContact(contact, buildSearchPattern(query))).toBe(true);
});

it('does not match digits that span two fields', () => {
  expect(matchesContact(contact, buildSearchPattern('01425531'))).toBe(false);
});
