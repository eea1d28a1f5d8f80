import { t, type Board } from '@halto/contract';
import ListIcon from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Pressable, ScrollView } from 'react-native';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { IconButton, Screen } from '../../../components/ui';
import { useDevice } from '../../../device';
import type { PlanField } from '../../../store';
import { LayerChips } from '../components/LayerChips';
import { SpotList } from '../components/SpotList';
import { SpotMap, type SpotMapProps } from '../components/SpotMap';
import { SpotSheet } from '../components/SpotSheet';
import type { Focus } from '../hooks/useFocus';
import type { Layer, Spot } from '../utils/spots';
import { useStyles } from './MapScreen.styles';

interface MapScreenViewProps extends SpotMapProps {
  showsMap: boolean;
  focus: Focus | null;
  layers: readonly Layer[];
  board: Remote<Board>;
  onChangeLayers: (layers: Layer[]) => void;
  /** Left out in a build with no map. */
  onSwitchView?: () => void;
  onSearch: () => void;
  onOpen: (spot: Spot) => void;
  onPlan: (field: PlanField, spot: Spot) => void;
}

function Actions({ showsMap, onLocate, onSearch, onSwitchView }: MapScreenViewProps): ReactElement {
  const other = showsMap
    ? { icon: ListIcon, label: t('map.showList') }
    : { icon: MapIcon, label: t('map.showMap') };

  return (
    <>
      {!showsMap && onLocate && (
        <IconButton icon={LocateFixed} label={t('map.locate')} onPress={onLocate} />
      )}
      <IconButton icon={Search} label={t('map.search')} onPress={onSearch} />
      {onSwitchView && <IconButton {...other} onPress={onSwitchView} />}
    </>
  );
}

function Body(props: MapScreenViewProps): ReactElement {
  const styles = useStyles();
  const { showsMap, focus, layers, spots, selected, onSelect } = props;
  const { Map } = useDevice();

  if (!focus) return <QueryState query={spots} />;
  if (showsMap && Map) return <SpotMap {...props} Map={Map} camera={focus.camera} />;

  return (
    <>
      {/* Another place starts at the top of its list. */}
      <ScrollView key={focus.kind + focus.name} tabIndex={0} contentContainerStyle={styles.list}>
        <SpotList layers={layers} spots={spots} onSelect={onSelect} />
      </ScrollView>
      {selected && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onSelect(null)}
          style={styles.scrim}
        />
      )}
    </>
  );
}

export function MapScreenView(props: MapScreenViewProps): ReactElement {
  const { showsMap, focus, layers, selected, position, board, onOpen, onPlan } = props;

  return (
    <Screen
      title={t('common.tabs.Map')}
      subtitle={focus && !showsMap ? t(`map.near.${focus.kind}`, { name: focus.name }) : undefined}
      actions={<Actions {...props} />}
      toolbar={<LayerChips layers={layers} onChange={props.onChangeLayers} />}
      scroll={false}
    >
      <Body {...props} />
      {selected && (
        <SpotSheet
          spot={selected}
          position={position}
          board={board}
          onOpen={onOpen}
          onPlan={onPlan}
          onClose={() => props.onSelect(null)}
        />
      )}
    </Screen>
  );
}
