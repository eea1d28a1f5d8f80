import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH, type ListedPlace } from '@halto/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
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
import { useIsSlow } from '../../../hooks/useIsSlow';
import { colors } from '../../../theme/tokens';
import { PlaceList } from '../components/PlaceList';
import { styles } from './PlaceSearchScreen.styles';

interface PlaceSearchScreenViewProps {
  title: string;
  stopsOnly: boolean;
  text: string;
  /** The text that was last sent, which lags behind the typing. */
  searched: string;
  matches: Remote<{ places: ListedPlace[] }>;
  recent: ListedPlace[];
  onType: (text: string) => void;
  onChoose: (place: ListedPlace) => void;
  onMyLocation?: () => void;
  onClearRecent: () => void;
  onBack: () => void;
}

function SearchField({
  title,
  stopsOnly,
  text,
  matches,
  onType,
}: PlaceSearchScreenViewProps): ReactElement {
  const isSlowToUpdate = useIsSlow(matches.fetching && matches.data !== undefined);

  return (
    <TextField
      label={title}
      hideLabel
      icon={Search}
      placeholder={stopsOnly ? 'Name of a stop' : `${title}: place or address`}
      value={text}
      onChangeText={onType}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        <>
          {isSlowToUpdate && <ActivityIndicator aria-label="Searching" color={colors.primary} />}
          {text !== '' && (
            <IconButton
              icon={X}
              label="Clear text"
              color={colors.textSecondary}
              onPress={() => onType('')}
            />
          )}
        </>
      }
    />
  );
}

export function PlaceSearchScreenView(props: PlaceSearchScreenViewProps): ReactElement {
  const { text, searched, matches, recent, onChoose, onMyLocation, onClearRecent, onBack } = props;
  const isSearching = text.trim().length >= MIN_SEARCH_LENGTH;

  return (
    <Screen title={<SearchField {...props} />} onBack={onBack}>
      {isSearching && (
        <QueryState query={matches} asOf={null} compact={recent.length > 0}>
          {({ places }) =>
            places.length > 0 ? (
              <PlaceList places={places} typed={searched} onChoose={onChoose} />
            ) : (
              <EmptyState
                icon={SearchX}
                title="Nothing found"
                message="Check the spelling, or try another name."
              />
            )
          }
        </QueryState>
      )}

      {!isSearching && onMyLocation && (
        <List>
          <ListRow
            leading={<IconTile source={LocateFixed} tone="primary" />}
            title="My location"
            chevron={false}
            onPress={onMyLocation}
          />
        </List>
      )}

      {recent.length > 0 && (
        <Section
          title="Recent"
          action={{ label: 'Clear', 'aria-label': 'Clear recent searches', onPress: onClearRecent }}
        >
          <PlaceList places={recent} onChoose={onChoose} />
        </Section>
      )}

      {!isSearching && recent.length === 0 && (
        <Text color="textSecondary" centred style={styles.hint}>
          Type two letters or more of a stop, an address or a place. What you choose is remembered
          on this phone only.
        </Text>
      )}
    </Screen>
  );
}
