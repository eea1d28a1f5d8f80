import { keyOf, type Spot } from '../grid';
import { BRIDGES_AND_COUNTRY_ROADS, TOWN_ROADS } from '../map/roads';

const neighbours = new Map<string, Spot[]>();
for (const { spots } of [...TOWN_ROADS, ...BRIDGES_AND_COUNTRY_ROADS]) {
  spots.forEach((spot, index) => {
    const beside = [spots[index - 1], spots[index + 1]].filter(Boolean);
    neighbours.set(keyOf(spot), [...(neighbours.get(keyOf(spot)) ?? []), ...beside]);
  });
}

/** The way with the fewest blocks over the main roads, without its first spot. */
export function roadPath(from: Spot, to: Spot): Spot[] {
  const onward = new Map([[keyOf(to), to]]);
  const queue = [to];

  for (const spot of queue) {
    if (onward.has(keyOf(from))) break;
    for (const next of neighbours.get(keyOf(spot)) ?? []) {
      if (onward.has(keyOf(next))) continue;
      onward.set(keyOf(next), spot);
      queue.push(next);
    }
  }

  const path: Spot[] = [];
  for (let spot = from; spot !== to;) {
    const next = onward.get(keyOf(spot));
    if (!next) throw new Error(`No road leads from ${keyOf(from)} to ${keyOf(to)}.`);
    path.push(next);
    spot = next;
  }
  return path;
}
