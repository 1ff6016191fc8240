import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { getPage } from '../pagination';

test('the pages together contain every item once, in order', () => {
  fc.assert(
    fc.property(fc.nat(100), itemCount => {
      const items = range(itemCount);
      const pageIndexes = range(getPage(items, 0).pageCount);

      expect(pageIndexes.flatMap(index => getPage(items, index).items)).toEqual(items);
    }),
  );
});

test('an index past the end gives the last page', () => {
  expect(getPage(range(20), 1)).toMatchObject({ pageIndex: 0, pageCount: 1 });
});
