import { createHash } from 'node:crypto';

/** A number from 0 up to 1 that its seed alone decides, so one change does not reshuffle the rest. */
export function chance(...seed: (string | number)[]): number {
  return createHash('sha1').update(seed.join('|')).digest().readUInt32BE() / 2 ** 32;
}

export function shuffled(items: readonly string[]): string[] {
  return items
    .map(item => ({ item, rank: chance(item) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
