import type { BoundingBox, Point } from '@halto/contract';

export type MapPinKind = 'stop' | 'carshare' | 'bike' | 'start' | 'via' | 'destination' | 'change';

export interface MapPin extends Point {
  id: string;
  kind: MapPinKind;
  /** For screen readers. */
  label: string;
  /** The ring of a `change` pin takes its line's colour. */
  color?: string;
  selected?: boolean;
}

export interface MapLine {
  id: string;
  points: Point[];
  color: string;
  dotted: boolean;
}

export type MapCamera = { centre: Point; spanMetres: number } | { fit: Point[] };

/** The map fills its parent. */
export interface MapProps {
  /** The map moves whenever this is a new object, so callers memoise it. */
  camera: MapCamera;
  accessibilityLabel: string;
  pins?: MapPin[];
  lines?: MapLine[];
  position?: Point | null;
  /** False for a picture inside a scrolling screen. */
  interactive?: boolean;
  onPinPress?: (pin: MapPin) => void;
  onPress?: () => void;
  onLongPress?: (point: Point) => void;
  /** Called once the map is laid out, and whenever it comes to rest. */
  onViewportChange?: (box: BoundingBox) => void;
}
