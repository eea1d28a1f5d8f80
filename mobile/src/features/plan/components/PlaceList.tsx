import type { ListedPlace } from '@halto/contract';
import { memo, type ReactElement } from 'react';
import { IconTile, List, ListRow, Text } from '../../../components/ui';
import { dotted, formatDistance, spoken } from '../../../utils';
import { highlight } from '../utils/highlight';
import { placeIcon } from '../utils/placeIcon';

const MOST_LINES = 6;

function describePlace({ category, locality, lines }: ListedPlace): string {
  const names = lines.slice(0, MOST_LINES).map(line => line.name);
  const more = lines.length > MOST_LINES ? ` and ${lines.length - MOST_LINES} more` : '';

  return dotted(category, locality, names.join(', ') + more);
}

interface PlaceListProps {
  places: ListedPlace[];
  typed?: string;
  onChoose: (place: ListedPlace) => void;
}

/** Memoised, so that a keystroke redraws the field alone. */
export const PlaceList = memo(function PlaceList({
  places,
  typed = '',
  onChoose,
}: PlaceListProps): ReactElement {
  return (
    <List>
      {places.map(place => {
        const details = describePlace(place);
        const distance =
          place.distanceMetres === null ? null : formatDistance(place.distanceMetres);

        return (
          <ListRow
            key={`${place.id} ${place.name}`}
            leading={<IconTile source={placeIcon(place)} />}
            title={highlight(place.name, typed).map(({ text, matched }, index) => (
              <Text key={index} variant={matched ? 'section' : 'bodyLarge'}>
                {text}
              </Text>
            ))}
            subtitle={details}
            trailing={distance}
            chevron={false}
            aria-label={spoken(place.name, details, distance)}
            onPress={() => onChoose(place)}
          />
        );
      })}
    </List>
  );
});
