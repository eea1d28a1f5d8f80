import type {
  ExpressionSpecification,
  FilterSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type { MapLine } from '../../../../mobile/src/device';
import type { Theme } from '../../../../mobile/src/theme/tokens';
import type { ShapeKind } from '../../../server/map/shapes';

const round = { 'line-cap': 'round', 'line-join': 'round' } as const;

function shapesOf(...kinds: ShapeKind[]): {
  source: string;
  'source-layer': string;
  filter: FilterSpecification;
} {
  return {
    source: 'region',
    'source-layer': 'shapes',
    filter: ['in', ['get', 'kind'], ['literal', kinds]],
  };
}

function area(kind: ShapeKind, color: string): LayerSpecification {
  return { id: kind, type: 'fill', ...shapesOf(kind), paint: { 'fill-color': color } };
}

/** `far` and `near` are the widths in pixels with a whole region and with one block in view. */
function line(kind: ShapeKind, color: string, far: number, near: number): LayerSpecification {
  const width: ExpressionSpecification = [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    9,
    far,
    17,
    near,
  ];
  return {
    id: kind,
    type: 'line',
    ...shapesOf(kind),
    layout: round,
    paint: { 'line-color': color, 'line-width': width },
  };
}

const regionLayers = ({ colors, mapColors }: Theme): LayerSpecification[] => [
  area('park', mapColors.park),
  area('water', mapColors.water),
  line('river', mapColors.water, 3, 60),
  { ...line('path', mapColors.path, 0.2, 4), minzoom: 13.5 },
  { ...line('street', mapColors.street, 0.2, 15), minzoom: 10.5 },
  line('mainRoad', mapColors.street, 1, 24),
  line('rail', mapColors.rail, 0.8, 3),
  {
    id: 'names',
    type: 'symbol',
    ...shapesOf('mainRoad', 'street', 'river'),
    minzoom: 13.5,
    layout: {
      'symbol-placement': 'line',
      'text-field': ['get', 'name'],
      'text-font': ['Inter-Medium'],
      'text-size': 11,
    },
    paint: {
      'text-color': colors.textSecondary,
      'text-halo-color': colors.surface,
      'text-halo-width': 1.5,
    },
  },
];

const journeyLayers: LayerSpecification[] = [
  {
    id: 'solid',
    type: 'line',
    source: 'lines',
    filter: ['!', ['get', 'dotted']],
    layout: round,
    paint: { 'line-color': ['get', 'color'], 'line-width': 5 },
  },
  {
    id: 'dotted',
    type: 'line',
    source: 'lines',
    filter: ['get', 'dotted'],
    layout: round,
    paint: { 'line-color': ['get', 'color'], 'line-width': 5, 'line-dasharray': [0, 1.7] },
  },
];

export function mapStyle(
  lines: MapLine[],
  { theme, withTiles }: { theme: Theme; withTiles: boolean },
): StyleSpecification {
  const features = lines.map(({ points, color, dotted }): GeoJSON.Feature => ({
    type: 'Feature',
    properties: { color, dotted },
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lon }) => [lon, lat]) },
  }));

  return {
    version: 8,
    sources: {
      region: { type: 'vector', tiles: [`${location.origin}/dev/map/{z}/{x}/{y}`], maxzoom: 14 },
      lines: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    },
    layers: withTiles ? [...regionLayers(theme), ...journeyLayers] : journeyLayers,
  };
}
