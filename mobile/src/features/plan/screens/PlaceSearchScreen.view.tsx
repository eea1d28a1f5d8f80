import {
  isSamePlace,
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  t,
  type ListedPlace,
} from '@halto/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import {
  EmptyState,
  IconButton,
  IconTile,
  List,
  ListRow,
  Screen,
  Section,
  Text,
  TextField,
} from '../../../components/ui';
import { PlaceList } from '../components/PlaceList';
import { fitsTyped } from '../utils/highlight';
import { styles } from './PlaceSearchScreen.styles';

/** The others show as their names are typed. */
const MOST_FAVOURITES_SHOWN = 6;

interface PlaceSearchScreenViewProps {
  title: string;
  stopsOnly: boolean;
  text: string;
  /** The text that the rows answer, which lags behind the typing. */
  searched: string;
  matches: Remote<{ places: ListedPlace[] }>;
  favourites: ListedPlace[];
  recent: ListedPlace[];
  onType: (text: string) => void;
  onChoose: (place: ListedPlace) => void;
  onChooseFavourite: (place: ListedPlace) => void;
  onMyLocation?: () => void;
  onClearRecent: () => void;
}

function SearchField({ title, stopsOnly, text, onType }: PlaceSearchScreenViewProps): ReactElement {
  return (
    <TextField
      label={title}
      hideLabel
      icon={Search}
      placeholder={
        stopsOnly ? t('plan.search.stopPrompt') : t('plan.search.prompt', { field: title })
      }
      value={text}
      onChangeText={onType}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            label={t('plan.search.clearText')}
            color="textSecondary"
            onPress={() => onType('')}
          />
        )
      }
    />
  );
}

export function PlaceSearchScreenView(props: PlaceSearchScreenViewProps): ReactElement {
  const { text, searched, matches, onChoose, onMyLocation, onClearRecent } = props;
  const isSearching = text.trim().length >= MIN_SEARCH_LENGTH;

  const favourites = props.favourites
    .filter(place => fitsTyped(place.name, text))
    .slice(0, MOST_FAVOURITES_SHOWN);
  const others = (places: ListedPlace[]): ListedPlace[] =>
    places.filter(place => !favourites.some(favourite => isSamePlace(favourite, place)));
  const recent = others(props.recent);

  function showMatches(places: ListedPlace[]): ReactElement | null {
    const list = <PlaceList places={places} typed={searched} onChoose={onChoose} />;
    if (favourites.length > 0)
      return places.length > 0 ? (
        <Section title={t('plan.search.otherPlaces')}>{list}</Section>
      ) : null;
    if (places.length > 0) return list;

    return (
      <EmptyState
        icon={SearchX}
        title={t('plan.search.none')}
        message={t('plan.search.noneAdvice')}
      />
    );
  }

  return (
    <Screen title={<SearchField {...props} />}>
      {!isSearching && onMyLocation && (
        <List>
          <ListRow
            leading={<IconTile source={LocateFixed} tone="primary" />}
            title={t('common.myLocation')}
            chevron={false}
            onPress={onMyLocation}
          />
        </List>
      )}

      {favourites.length > 0 && (
        <Section title={t('plan.search.favourites')}>
          <PlaceList places={favourites} typed={text} onChoose={props.onChooseFavourite} />
        </Section>
      )}

      {isSearching && (
        <QueryState query={matches} asOf={null} compact={favourites.length + recent.length > 0}>
          {({ places }) => showMatches(others(places))}
        </QueryState>
      )}

      {recent.length > 0 && (
        <Section
          title={t('plan.search.recent')}
          action={{
            label: t('plan.search.clearRecent'),
            'aria-label': t('plan.search.clearRecentAloud'),
            onPress: onClearRecent,
          }}
        >
          <PlaceList places={recent} onChoose={onChoose} />
        </Section>
      )}

      {!isSearching && favourites.length + recent.length === 0 && (
        <Text color="textSecondary" centred style={styles.hint}>
          {t('plan.search.help')}
        </Text>
      )}
    </Screen>
  );
}
