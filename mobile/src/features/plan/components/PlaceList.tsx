import { t, type ListedPlace } from '@halto/contract';
import { memo, type ReactElement } from 'react';
import { IconTile, List, ListRow, OptionalText, Text } from '../../../components/ui';
import { aloud, dotted, formatDistance, placeName } from '../../../utils';
import { highlight } from '../utils/highlight';
import { categoryName } from '../utils/placeCategory';
import { placeIcon } from '../utils/placeIcon';

const MOST_LINES = 6;

function describePlace(place: ListedPlace): string {
  const { locality, lines } = place;
  const names = lines
    .slice(0, MOST_LINES)
    .map(line => line.name)
    .join(', ');
  const more = lines.length - MOST_LINES;
  return dotted(
    categoryName(place),
    locality,
    more > 0 ? t('plan.search.someLines', { lines: names, more }) : names,
  );
}

interface PlaceRowProps {
  place: ListedPlace;
  typed?: string;
  onChoose: (place: ListedPlace) => void;
}

/** Memoised, so that a keystroke does not redraw the matches. */
const PlaceRow = memo(function PlaceRow({
  place,
  typed = '',
  onChoose,
}: PlaceRowProps): ReactElement {
  const distance = (): string | null =>
    place.distanceMetres === null ? null : formatDistance(place.distanceMetres);
  const warning = place.unmappedNumber
    ? t('plan.search.unmappedNumber', { number: place.unmappedNumber })
    : null;

  return (
    <ListRow
      leading={<IconTile source={placeIcon(place)} />}
      title={highlight(placeName(place), typed).map(({ text, matched }, index) => (
        <Text key={index} variant={matched ? 'section' : 'bodyLarge'}>
          {text}
        </Text>
      ))}
      subtitle={
        <>
          <Text variant="caption">{describePlace(place)}</Text>
          <OptionalText variant="caption" color="warning">
            {warning}
          </OptionalText>
        </>
      }
      trailing={distance()}
      chevron={false}
      aria-label={aloud(() => [placeName(place), warning, describePlace(place), distance()])}
      onPress={() => onChoose(place)}
    />
  );
});

interface PlaceListProps extends Omit<PlaceRowProps, 'place'> {
  places: ListedPlace[];
}

export function PlaceList({ places, ...row }: PlaceListProps): ReactElement {
  return (
    <List>
      {places.map(place => (
        <PlaceRow key={`${place.id} ${place.name}`} place={place} {...row} />
      ))}
    </List>
  );
}
