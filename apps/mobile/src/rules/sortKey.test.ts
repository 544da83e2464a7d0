import { getCreationKey, sortByKey } from './sortKey';

it('sorts a whole second before its fractions', () => {
  const rows = [
    { id: 'later', created_at: '2027-01-10T10:00:00.500000Z' },
    { id: 'earlier', created_at: '2027-01-10T10:00:00Z' },
  ];

  const sorted = sortByKey(rows, getCreationKey, 'ascending');

  expect(sorted.map(row => row.id)).toEqual(['earlier', 'later']);
});
