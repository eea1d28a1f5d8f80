import { metresBetween, type Point } from '@halto/contract';

/** Each pin is a native view, and some hundreds of them make a map stutter. */
export const MOST_PINS_PER_LAYER = 50;

const PINS_SIDE_BY_SIDE = 11;
/** From this close, pins may overlap, or else two at one spot could never both be seen. */
const CLOSE_UP_METRES = 300;

/** As many as the map has room for. Where two would overlap, the earlier one stays. */
export function thinOut<Item extends Point>(items: readonly Item[], spanMetres: number): Item[] {
  const gapMetres = spanMetres > CLOSE_UP_METRES ? spanMetres / PINS_SIDE_BY_SIDE : 0;
  const kept: Item[] = [];

  for (const item of items) {
    if (kept.length === MOST_PINS_PER_LAYER) break;
    if (kept.every(other => metresBetween(item, other) >= gapMetres)) kept.push(item);
  }
  return kept;
}
