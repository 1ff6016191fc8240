import { createSearchIndex, filterByQuery } from '../search';

const NAMES = ['Café break', 'Deep work', 'Обед', 'C++ (review)'];

test.each([
  ['case and accents', 'CAFE', ['Café break']],
  ['word order and dashes', ' work–deep ', ['Deep work']],
  ['case in other scripts', 'обед', ['Обед']],
  ['regular expression syntax', '++ (', ['C++ (review)']],
  ['a blank query', '  ', NAMES],
])('filterByQuery ignores %s', (_aspect, query, expected) => {
  expect(filterByQuery(NAMES, query, name => name)).toEqual(expected);
});

test('an index reads each text once, however many queries it answers', () => {
  const getText = jest.fn((text: string) => text);
  const findItems = createSearchIndex(['Deep work', 'Lunch'], getText);

  ['d', 'de', 'lunch'].forEach(findItems);

  expect(getText).toHaveBeenCalledTimes(2);
});
