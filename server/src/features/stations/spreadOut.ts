import type { Point } from '@halto/contract';

const GRIDS = [2, 4, 8, 16, 32];

/** Where each point lies between the least and the greatest, from 0 to just under 1. */
function sharesAlong(points: readonly Point[], axis: 'lat' | 'lon'): number[] {
  const least = points.reduce((value, point) => Math.min(value, point[axis]), Infinity);
  const greatest = points.reduce((value, point) => Math.max(value, point[axis]), -Infinity);
  const extent = (greatest - least) * 1.001 || 1;

  return points.map(point => (point[axis] - least) / extent);
}

/**
 * Orders points so that the first few, however many, cover the whole area: one for each cell of a
 * coarse grid, then for the empty cells of ever finer ones, then the rest.
 */
export function spreadOut<Item extends Point>(items: readonly Item[]): Item[] {
  const rows = sharesAlong(items, 'lat');
  const columns = sharesAlong(items, 'lon');
  const order = new Set<number>();

  for (const size of GRIDS) {
    const cellOf = (index: number): number =>
      Math.floor(rows[index] * size) * size + Math.floor(columns[index] * size);
    const filled = new Set([...order].map(cellOf));

    for (const index of items.keys()) {
      if (filled.has(cellOf(index))) continue;
      filled.add(cellOf(index));
      order.add(index);
    }
  }

  const rest = items.filter((_, index) => !order.has(index));
  return [...order].map(index => items[index]).concat(rest);
}
