import { followLanguage } from '@halto/contract';
import Landmark from 'lucide-react-native/icons/landmark';
import { places } from '../../../../../test/fixtures';
import { categoryName } from '../utils/placeCategory';
import { placeIcon } from '../utils/placeIcon';

test.each([
  [{ category: 'Rathaus', categoryCode: 'townHall' }],
  [{ category: 'Town hall', categoryCode: 'townHall' }],
  [{ category: 'Town hall' }],
])('a place stored with %j has its icon and its German word', stored => {
  followLanguage(() => 'de');
  const place = { ...places.library, ...stored };

  expect(categoryName(place)).toBe('Rathaus');
  expect(placeIcon(place)).toBe(Landmark);
});

test('a category that only a newer server knows keeps the word it came with', () => {
  expect(categoryName({ ...places.library, category: 'Lido', categoryCode: 'lido' })).toBe('Lido');
});
