import cases from '../../../../server/baton/search/tests/matching_cases.json';
import { buildSearchPattern, findMatchRange } from './textMatching';

it.each(cases)('finds $query in $text as $match', ({ text, query, match }) => {
  const range = findMatchRange(text, buildSearchPattern(query));

  expect(range && text.slice(range.start, range.end)).toBe(match);
});
