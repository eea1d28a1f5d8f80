import { MOST_FAVOURITES, type Favourite } from '@halto/contract';
import { countOf } from '../../../utils';

export const NO_FAVOURITES = {
  title: 'No favourites yet',
  message: 'Tap the star on a journey to keep it here.',
};

export function describePlaces({ from, via, to }: Favourite): string {
  return via ? `${from.name} to ${to.name} via ${via.name}` : `${from.name} to ${to.name}`;
}

export function describeOverflow(count: number): string {
  const stay = countOf(count, 'more stays', 'more stay');
  return `Your account is full at ${MOST_FAVOURITES} favourites. ${stay} on this phone until there is room.`;
}
