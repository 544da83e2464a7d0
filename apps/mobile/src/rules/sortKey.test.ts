import fc from 'fast-check';

import { getCreationKey, insertByKey, sortByKey } from './sortKey';

it('sorts a whole second before its fractions', () => {
  const rows = [
    { id: 'later', created_at: '2027-01-10T10:00:00.500000Z' },
    { id: 'earlier', created_at: '2027-01-10T10:00:00Z' },
  ];

  const sorted = sortByKey(rows, getCreationKey, 'ascending');

  expect(sorted.map(row => row.id)).toEqual(['earlier', 'later']);
});

it.each(['ascending', 'descending'] as const)('inserts in the %s order of a full sort', order => {
  const keys = fc.array(fc.string());
  const property = fc.property(keys, keys, (oldKeys, newKeys) => {
    const result = insertByKey(sortByKey(oldKeys, String, order), newKeys, String, order);

    expect(result).toEqual(sortByKey([...oldKeys, ...newKeys], String, order));
  });

  fc.assert(property, { seed: 1 });
});
