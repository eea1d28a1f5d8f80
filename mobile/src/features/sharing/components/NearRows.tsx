import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Divider, ListRow, Text } from '../../../components/ui';
import { isMyLocation } from '../../../utils';
import type { NearPlace } from '../hooks/useNearPlace';

/** Where a list of stations or cars is centred, and the ways to change that. */
export function NearRows({ near, onChoosePlace, onLocate }: NearPlace): ReactElement {
  return (
    <>
      <ListRow
        icon={MapPin}
        iconColor="primary"
        title={near ? `Near ${isMyLocation(near) ? 'my location' : near.name}` : 'Choose a place'}
        trailing={
          <Text variant="strong" color="primary">
            Change
          </Text>
        }
        chevron={false}
        onPress={onChoosePlace}
      />
      {onLocate && (
        <>
          <Divider />
          <ListRow
            icon={LocateFixed}
            iconColor="primary"
            title="Show stations near me"
            onPress={onLocate}
          />
        </>
      )}
    </>
  );
}
