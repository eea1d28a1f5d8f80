import { favouriteName, t, type Favourite } from '@halto/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, IconButton, List, ListRow, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import { describeOverflow, describePlaces } from '../utils/words';

export interface LiveRowProps {
  favourite: Favourite;
  onPress: () => void;
  /** The plain row, for when there is nothing more to say. */
  children: ReactElement;
}

/** Each costs a search at every refresh. */
const MOST_LIVE_ROWS = 3;

interface FavouriteListProps {
  favourites: Favourite[];
  overflow: number;
  onPlan: (favourite: Favourite) => void;
  onEdit?: (favourite: Favourite) => void;
  /** Draws the first few favourites with their next journey. */
  LiveRow?: ComponentType<LiveRowProps>;
}

function Details({
  favourite,
  overflow,
}: {
  favourite: Favourite;
  overflow: number;
}): ReactElement {
  return (
    <>
      <Text variant="caption">{describePlaces(favourite)}</Text>
      {overflow > 0 && favourite.userId === null && (
        <Badge quiet tone="warning" icon={Smartphone} label={t('favourites.list.phoneOnly')} />
      )}
    </>
  );
}

export function FavouriteList({
  favourites,
  overflow,
  onPlan,
  onEdit,
  LiveRow,
}: FavouriteListProps): ReactElement {
  function rowOf(favourite: Favourite, index: number): ReactElement {
    const onPress = (): void => onPlan(favourite);
    const plain = (
      <ListRow
        icon={Star}
        iconColor="primary"
        title={favouriteName(favourite)}
        subtitle={<Details favourite={favourite} overflow={overflow} />}
        chevron={!onEdit}
        onPress={onPress}
      />
    );
    if (!LiveRow || index >= MOST_LIVE_ROWS) return plain;

    return (
      <LiveRow favourite={favourite} onPress={onPress}>
        {plain}
      </LiveRow>
    );
  }

  return (
    <>
      {overflow > 0 && (
        <Banner tone="warning" icon={Smartphone} message={describeOverflow(overflow)} />
      )}
      <List>
        {favourites.map((favourite, index) => (
          <View key={favourite.id} style={styles.row}>
            <View style={styles.journey}>{rowOf(favourite, index)}</View>
            {onEdit && (
              <IconButton
                icon={Pencil}
                label={t('favourites.list.edit', { name: favouriteName(favourite) })}
                color="textSecondary"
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
