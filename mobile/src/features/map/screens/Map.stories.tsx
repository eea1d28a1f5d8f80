import { metresBetween } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, stale } from '../../../../../dev/storybook/remote';
import { places, position, stops } from '../../../../../test/fixtures';
import { board } from '../../../../../test/fixtures/departures';
import { stations } from '../../../../../test/fixtures/sharing';
import { LAYERS } from '../utils/spots';
import { MapScreenView } from './MapScreen.view';

const spots = {
  stop: [stops.marktplatz, stops.theater, stops.rathaus].map(stop => ({
    ...stop,
    distanceMetres: metresBetween(position, stop),
  })),
  carshare: [
    { ...stations.theaterplatz, lat: 49.549 },
    { ...stations.otherOperator, lat: 49.58 },
  ],
  bike: [
    { ...stations.bikes, lon: 10.1967 },
    { ...stations.empty, lat: 49.553 },
  ],
};

const meta = {
  title: 'Map/Map',
  parameters: { isTab: true },
  component: MapScreenView,
  args: {
    showsMap: true,
    focus: {
      point: position,
      kind: 'rider',
      name: '',
      camera: { centre: position, spanMetres: 1100 },
    },
    viewport: null,
    position,
    layers: LAYERS,
    spots: loaded(spots),
    selected: null,
    board: loaded(board),
    onSelect: action('select'),
    onLongPress: action('long-press'),
    onViewportChange: action('viewport'),
    onChangeLayers: action('layers'),
    onSwitchView: action('switch view'),
    onSearch: action('search'),
    onLocate: action('locate'),
    onOpen: action('open'),
    onPlan: action('plan'),
  },
} satisfies Meta<typeof MapScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Pins: Story = {};
export const Stop: Story = { args: { selected: stops.rathaus } };
export const Station: Story = { args: { selected: stations.otherOperator } };
export const LongPress: Story = { args: { selected: places.home } };
export const LocationDenied: Story = { args: { position: null, onLocate: undefined } };
export const Offline: Story = { args: { spots: stale(spots) } };
export const ListAlone: Story = { args: { showsMap: false, onSwitchView: undefined } };
export const EmptyList: Story = {
  args: { showsMap: false, spots: loaded({ stop: [], carshare: [], bike: [] }) },
};
export const NoLayers: Story = { args: { showsMap: false, layers: [] } };
export const ListLoading: Story = { args: { showsMap: false, spots: loading } };
export const ListOffline: Story = { args: { showsMap: false, spots: offline } };
