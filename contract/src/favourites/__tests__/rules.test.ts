import fc from 'fast-check';
import { expect, test } from 'vitest';
import { places, stops } from '../../../../test/fixtures';
import { errands, favourites } from '../../../../test/fixtures/favourites';
import { favouriteListRefusal, favouriteRefusal, favouritesMissingFrom, mergeFavourites } from '..';

const { lectures, work } = favourites;

test.each([
  ['another label', { label: 'Library' }, true],
  ['a stop under a new id', { from: { ...lectures.from, id: 'lindach:4711' } }, true],
  ['a stop under a new name', { from: { ...lectures.from, name: 'Markt' } }, true],
  [
    'a stop saved in another language',
    { from: { ...lectures.from, id: 'x', name: 'Market' } },
    true,
  ],
  ['a namesake in another town', { from: { ...stops.seestadt, name: 'Marktplatz' } }, false],
  ['another stop under the old id', { from: { ...stops.campus, id: lectures.from.id } }, false],
  ['no via', { via: null }, false],
  ['another via', { via: stops.rathaus }, false],
  ['another destination', { to: places.library }, false],
  ['its ends swapped', { from: lectures.to, to: lectures.from }, false],
])('a favourite with %s', (_, change, isDuplicate) => {
  const refusal = favouriteRefusal([lectures], { ...lectures, id: work.id, ...change });
  expect(refusal?.code).toBe(isDuplicate ? 'duplicate_favourite' : undefined);
});

test('the fiftieth favourite fits, and the next does not', () => {
  expect(favouriteRefusal(errands(49), work)).toBeNull();
  expect(favouriteRefusal(errands(50), work)?.message).toContain('limit of 50');
});

test('a merge gives a valid list, keeps the account as it was, and loses no journey', () => {
  const some = fc.shuffledSubarray(errands(70), { maxLength: 50 });
  const labels = (list: { label: string }[]) => list.map(({ label }) => label).sort();

  fc.assert(
    fc.property(some, some, (account, copies) => {
      const phone = copies.map(copy => ({ ...copy, id: copy.id.replace(/^0/, 'f') }));
      const merged = mergeFavourites(account, phone);
      const leftOver = favouritesMissingFrom(merged, phone);

      expect(favouriteListRefusal(merged)).toBeNull();
      expect(merged.slice(0, account.length)).toEqual(account);
      expect(labels([...merged, ...leftOver])).toEqual([
        ...new Set(labels([...account, ...phone])),
      ]);
      expect(leftOver.length === 0 || merged.length === 50).toBe(true);
    }),
  );
});

test.each([
  ['', 'Office', 'Office'],
  ['Work', 'Office', 'Work'],
  ['Work', '', 'Work'],
])('merging a duplicate of %j that is labelled %j leaves %j', (inAccount, onPhone, label) => {
  const duplicate = { ...work, id: lectures.id, label: onPhone };
  expect(mergeFavourites([{ ...work, label: inAccount }], [duplicate])).toEqual([
    { ...work, label },
  ]);
});
