import { MOST_FAVOURITES, t, type Favourite } from '@halto/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { QueryState } from '../../../components/common';
import { EmptyState, Screen } from '../../../components/ui';
import { FavouriteList } from '../components/FavouriteList';
import type { Favourites } from '../hooks/useFavourites';

interface FavouritesScreenViewProps extends Favourites {
  onPlan: (favourite: Favourite) => void;
  onEdit: (favourite: Favourite) => void;
}

export function FavouritesScreenView({
  all,
  account,
  ...list
}: FavouritesScreenViewProps): ReactElement {
  const isComplete = account === null || account.data !== undefined;
  const count = t('favourites.list.saved', {
    saved: all.length - list.overflow,
    most: MOST_FAVOURITES,
  });

  return (
    <Screen title={t('favourites.title')} subtitle={isComplete ? count : undefined}>
      {account && <QueryState query={account} asOf={null} compact={all.length > 0} />}
      {all.length > 0 && <FavouriteList favourites={all} {...list} />}
      {all.length === 0 && isComplete && (
        <EmptyState
          icon={Star}
          title={t('favourites.none.title')}
          message={t('favourites.none.message')}
        />
      )}
    </Screen>
  );
}
