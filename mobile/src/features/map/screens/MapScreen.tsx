import { regionApi, t, type Point } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { ApiError, refresh, type Remote } from '../../../api';
import { showToast } from '../../../components/ui';
import { useDevice } from '../../../device';
import { useLocation, usePlacePicker } from '../../../hooks';
import { showTab, type ScreenProps } from '../../../navigation';
import { setPlanPlace, type PlanField } from '../../../store';
import { isMyLocation, placeAt, plainPlace } from '../../../utils';
import { useFocus } from '../hooks/useFocus';
import { useLayersAround, useLayersInBox } from '../hooks/useLayers';
import { useSelection } from '../hooks/useSelection';
import { isStation, LAYERS, type Spot } from '../utils/spots';
import { MapScreenView } from './MapScreen.view';

/** A new install that has never reached the server does not know where its region lies. */
const REGION_UNKNOWN: Omit<Remote<never>, 'error'> = {
  data: undefined,
  fetching: false,
  updatedAt: null,
  retry: () => void refresh(regionApi.read),
};

function planWith(field: PlanField, spot: Spot): void {
  setPlanPlace(field, isStation(spot) ? placeAt(spot, spot.name) : plainPlace(spot));
  showTab('Plan');
}

export function MapScreen({ navigation }: ScreenProps<'Map'>): ReactElement {
  const hasMap = useDevice().Map !== null;
  const [showsMap, setShowsMap] = useState(hasMap);
  const [layers, setLayers] = useState(LAYERS);
  const { permission, position, locate } = useLocation();
  const pickPlace = usePlacePicker();

  const { focus, viewport, ...camera } = useFocus(position, showsMap);
  const { selected, board, select, selectPoint } = useSelection();
  const onMap = useLayersInBox(showsMap ? viewport : null, layers);
  const inList = useLayersAround(showsMap ? null : focus, layers);
  const spots = showsMap ? onMap : inList;

  function choose(spot: Spot | null): void {
    select(spot);
    if (spot) camera.liftAboveSheet(spot, 'tall');
  }

  function choosePoint(point: Point): void {
    selectPoint(point);
    camera.liftAboveSheet(point, 'short');
  }

  function switchView(): void {
    camera.holdViewport();
    select(null);
    setShowsMap(!showsMap);
  }

  async function search(): Promise<void> {
    const place = await pickPlace({ title: t('map.searchTitle') });
    if (!place) return;

    if (isMyLocation(place)) camera.showRider(place);
    else camera.showPlace(place);
    select(place);
  }

  async function showRider(): Promise<void> {
    const found = position ?? (await locate());
    if (found) camera.showRider(found);
    else showToast(t('common.noPosition'));
  }

  function open(spot: Spot): void {
    if (isStation(spot)) navigation.navigate('MobilityDetail', { stationId: spot.id });
    else navigation.navigate('Departures', { stop: plainPlace(spot) });
  }

  return (
    <MapScreenView
      showsMap={showsMap}
      focus={focus}
      viewport={viewport}
      position={position}
      layers={layers}
      spots={focus ? spots : { ...REGION_UNKNOWN, error: new ApiError('unreachable') }}
      selected={selected}
      board={board}
      onSelect={choose}
      onLongPress={choosePoint}
      onViewportChange={camera.setViewport}
      onChangeLayers={setLayers}
      onSwitchView={hasMap ? switchView : undefined}
      onSearch={search}
      onLocate={permission === 'denied' ? undefined : showRider}
      onOpen={open}
      onPlan={(field, spot) => {
        select(null);
        planWith(field, spot);
      }}
    />
  );
}
