import { metresBetween, type Point } from '@halto/contract';

/** Each pin is a native view, and some hundreds of them make a map stutter. */
export const MOST_PINS_PER_LAYER = 50;

const PINS_SIDE_BY_SIDE = 11;
/** From this close, pins may overlap, or else two at one spot could never both be seen. */
const CLOSE_UP_METRES = 300;
/** From this far out, the layers share the room, or their pins would pile up on each town centre. */
export const OVERVIEW_METRES = 2500;

/** Where two would overlap, the earlier one stays. */
function keepApart<Item extends Point>(
  items: readonly Item[],
  spanMetres: number,
  most: number,
): Item[] {
  const gapMetres = spanMetres > CLOSE_UP_METRES ? spanMetres / PINS_SIDE_BY_SIDE : 0;
  const kept: Item[] = [];

  for (const item of items) {
    if (kept.length === most) break;
    if (kept.every(other => metresBetween(item, other) >= gapMetres)) kept.push(item);
  }
  return kept;
}

/** As many pins of each layer as the map has room for. */
export function thinOut<Item extends Point>(layers: readonly Item[][], spanMetres: number): Item[] {
  const thinned = layers.map(layer => keepApart(layer, spanMetres, MOST_PINS_PER_LAYER));
  if (spanMetres <= OVERVIEW_METRES) return thinned.flat();

  const inTurns = Array.from({ length: MOST_PINS_PER_LAYER }, (_, rank) =>
    thinned.flatMap(layer => layer.slice(rank, rank + 1)),
  );
  return keepApart(inTurns.flat(), spanMetres, Infinity);
}
