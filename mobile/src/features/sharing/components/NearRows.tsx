import { t } from '@halto/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Divider, ListRow, Text } from '../../../components/ui';
import { isMyLocation } from '../../../utils';
import type { NearPlace } from '../hooks/useNearPlace';

function describeNear({ near, isCentre }: NearPlace): string {
  if (!near) return t('sharing.near.choose');
  if (isMyLocation(near)) return t('sharing.near.me');
  return t(isCentre ? 'sharing.near.centre' : 'sharing.near.place', { place: near.name });
}

/** Where a list of stations or cars is centred, and the ways to change that. */
export function NearRows(props: NearPlace): ReactElement {
  const { onChoosePlace, onLocate } = props;

  return (
    <>
      <ListRow
        icon={MapPin}
        iconColor="primary"
        title={describeNear(props)}
        trailing={
          <Text variant="strong" color="primary">
            {t('sharing.near.change')}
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
            title={t('sharing.near.locate')}
            onPress={onLocate}
          />
        </>
      )}
    </>
  );
}
