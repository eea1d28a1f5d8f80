import { metresBetween, type BoundingBox } from '@halto/contract';
import { PixelRatio, Platform } from 'react-native';
import type { MapStyleElement } from 'react-native-maps';
import type { Theme } from '../../theme/tokens';

export const LINE_WIDTH = 5;
const DOT_GAP = 4;
/** iOS draws every dot of a line, also those out of sight, so they must not get too many. */
const LEAST_METRES_PER_POINT = 0.25;

/** Google's own dark map is no use: Android takes it only as a map is made. */
export function mapStyle({ colors, mapColors }: Theme): MapStyleElement[] {
  const paints = [
    ['all', 'geometry', mapColors.land],
    ['all', 'labels.text.fill', colors.textSecondary],
    ['all', 'labels.text.stroke', colors.surface],
    ['landscape.man_made', 'geometry.stroke', mapColors.rail],
    ['poi.park', 'geometry', mapColors.park],
    ['water', 'geometry', mapColors.water],
    ['road', 'geometry', mapColors.street],
    ['transit.line', 'geometry', mapColors.rail],
  ];
  // Google's own stops and shops would look like pins that do nothing.
  const unnamed = ['poi', 'transit'];

  return [
    ...paints.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color }],
    })),
    ...unnamed.map(featureType => ({
      featureType,
      elementType: 'labels',
      stylers: [{ visibility: 'off' }],
    })),
  ];
}

function metresPerPoint([lon, south, , north]: BoundingBox, height: number): number {
  const metres = metresBetween({ lat: south, lon }, { lat: north, lon });
  return Math.max(metres / height, LEAST_METRES_PER_POINT);
}

/** Android measures a pattern in pixels, and iOS in metres on the ground. */
export function dotPattern(viewport: BoundingBox | null, height: number): number[] {
  const isOnGround = Platform.OS === 'ios' && viewport && height > 0;
  const point = isOnGround ? metresPerPoint(viewport, height) : PixelRatio.get();
  return [LINE_WIDTH * point, DOT_GAP * point];
}
