import { MOST_FAVOURITES } from '@halto/contract';
import { countOf } from '../../../utils';

export const NO_FAVOURITES = {
  title: 'No favourites yet',
  message: 'Tap the star on a journey to keep it here.',
};

export function describeOverflow(count: number): string {
  const stay = countOf(count, 'more stays', 'more stay');
  return `Your account is full at ${MOST_FAVOURITES} favourites. ${stay} on this phone until there is room.`;
}
