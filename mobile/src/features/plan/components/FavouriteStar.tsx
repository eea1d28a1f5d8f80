import { t } from '@halto/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/ui';

export interface FavouriteStarProps {
  isFavourite?: boolean;
  onSaveFavourite: () => void;
}

export function FavouriteStar({ isFavourite, onSaveFavourite }: FavouriteStarProps): ReactElement {
  return (
    <IconButton
      icon={Star}
      label={isFavourite ? t('plan.favourite.saved') : t('plan.favourite.save')}
      color={isFavourite ? 'primary' : 'text'}
      filled={isFavourite}
      onPress={onSaveFavourite}
    />
  );
}
