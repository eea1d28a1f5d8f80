import { MOST_FAVOURITES, placeName, t, type Favourite } from '@halto/contract';
import { describeRoute } from '../../../utils';

export function describePlaces({ from, via, to }: Favourite): string {
  return via
    ? t('favourites.list.fromViaTo', {
        from: placeName(from),
        via: placeName(via),
        to: placeName(to),
      })
    : describeRoute(from, to);
}

export function describeOverflow(count: number): string {
  return t('favourites.list.overflow', { count, most: MOST_FAVOURITES });
}
