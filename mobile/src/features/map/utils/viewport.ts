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

/** The share of the map, from its top, that stays in sight above a sheet. */
const CLEAR_SHARE = 0.36;

/** The view that lifts a point clear of the sheet, or null if it is clear already. */
export function viewAboveSheet(box: BoundingBox, point: Point): View | null {
  const [, south, , north] = box;
  const clearDegrees = (north - south) * CLEAR_SHARE;
  if (point.lat >= north - clearDegrees) return null;

  const { centre, spanMetres } = viewOf(box);
  const lift = north - clearDegrees / 2 - point.lat;
  return { centre: { ...centre, lat: centre.lat - lift }, spanMetres };
}
