import { favouriteName, type Favourite } from '@halto/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, IconButton, List, ListRow, Text } from '../../../components/ui';
import { colors, spacing } from '../../../theme/tokens';
import { describeOverflow } from '../utils/words';

interface FavouriteListProps {
  favourites: Favourite[];
  overflow: number;
  onPlan: (favourite: Favourite) => void;
  onEdit?: (favourite: Favourite) => void;
}

function Details({
  favourite,
  overflow,
}: {
  favourite: Favourite;
  overflow: number;
}): ReactElement {
  const { from, via, to, userId } = favourite;

  return (
    <>
      <Text variant="caption">{`${from.name} to ${to.name}${via ? ` via ${via.name}` : ''}`}</Text>
      {overflow > 0 && userId === null && (
        <Badge quiet tone="warning" icon={Smartphone} label="On this phone only" />
      )}
    </>
  );
}

export function FavouriteList({
  favourites,
  overflow,
  onPlan,
  onEdit,
}: FavouriteListProps): ReactElement {
  return (
    <>
      {overflow > 0 && (
        <Banner tone="warning" icon={Smartphone} message={describeOverflow(overflow)} />
      )}
      <List>
        {favourites.map(favourite => (
          <View key={favourite.id} style={styles.row}>
            <View style={styles.journey}>
              <ListRow
                icon={Star}
                iconColor={colors.primary}
                title={favouriteName(favourite)}
                subtitle={<Details favourite={favourite} overflow={overflow} />}
                chevron={!onEdit}
                onPress={() => onPlan(favourite)}
              />
            </View>
            {onEdit && (
              <IconButton
                icon={Pencil}
                label={`Edit ${favouriteName(favourite)}`}
                color={colors.textSecondary}
                onPress={() => onEdit(favourite)}
                style={styles.edit}
              />
            )}
          </View>
        ))}
      </List>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  journey: { flex: 1 },
  edit: { marginRight: spacing.xs },
});
