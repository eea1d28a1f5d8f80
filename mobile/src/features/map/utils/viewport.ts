import { metresBetween, type BoundingBox, type Point } from '@halto/contract';

export interface View {
  centre: Point;
  spanMetres: number;
}

/** The camera that shows this box again. */
export function viewOf([west, south, east, north]: BoundingBox): View {
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const width = metresBetween({ ...centre, lon: west }, { ...centre, lon: east });
  const height = metresBetween({ ...centre, lat: south }, { ...centre, lat: north });

  return { centre, spanMetres: Math.min(width, height) };
}

/** A map that is zoomed far out reports edges beyond the date line, which the API refuses. */
export function withinWorld([west, south, east, north]: BoundingBox): BoundingBox {
  const wraps = west > east || west < -180 || east > 180;
  return wraps ? [-180, south, 180, north] : [west, south, east, north];
}

/** The view that has a point in the top `clearShare` of the map, or null if it is there already. */
export function viewAboveSheet(box: BoundingBox, point: Point, clearShare: number): View | null {
  const [, south, , north] = box;
  const lift = north - (north - south) * clearShare - point.lat;
  if (lift <= 0) return null;

  const { centre, spanMetres } = viewOf(box);
  return { centre: { ...centre, lat: centre.lat - lift }, spanMetres };
}
