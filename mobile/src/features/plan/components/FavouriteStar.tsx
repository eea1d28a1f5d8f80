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
      label={isFavourite ? 'Saved as a favourite' : 'Save favourite'}
      color={isFavourite ? 'primary' : 'text'}
      filled={isFavourite}
      onPress={onSaveFavourite}
    />
  );
}
