import { t, type Favourite } from '@halto/contract';
import Star from 'lucide-react-native/icons/star';
import type { ComponentType, ReactElement } from 'react';
import { QueryState } from '../../../components/common';
import { List, ListRow, Section } from '../../../components/ui';
import type { Favourites } from '../hooks/useFavourites';
import { FavouriteList, type LiveRowProps } from './FavouriteList';

/** More would push the nearby stops out of reach. */
const MOST_ON_HOME = 5;

interface FavouritesSectionViewProps extends Favourites {
  LiveRow?: ComponentType<LiveRowProps>;
  onPlan: (favourite: Favourite) => void;
  onShowAll: () => void;
}

export function FavouritesSectionView({
  all,
  overflow,
  account,
  LiveRow,
  onPlan,
  onShowAll,
}: FavouritesSectionViewProps): ReactElement {
  const isUnread = account !== null && account.data === undefined;
  const total = all.length;
  const [label, spokenLabel] =
    total > MOST_ON_HOME
      ? [t('favourites.home.showAll', { total }), t('favourites.home.showAllSpoken', { total })]
      : [t('common.edit'), t('favourites.home.editSpoken')];
  const action = { label, 'aria-label': spokenLabel, onPress: onShowAll };

  return (
    <Section title={t('favourites.title')} action={all.length > 0 ? action : undefined}>
      {isUnread && <QueryState query={account} compact />}
      {all.length > 0 && (
        <FavouriteList
          favourites={all.slice(0, MOST_ON_HOME)}
          overflow={overflow}
          LiveRow={LiveRow}
          onPlan={onPlan}
        />
      )}
      {all.length === 0 && !isUnread && (
        <List>
          <ListRow
            icon={Star}
            title={t('favourites.none.title')}
            subtitle={t('favourites.none.message')}
          />
        </List>
      )}
    </Section>
  );
}
