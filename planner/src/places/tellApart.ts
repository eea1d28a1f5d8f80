import { t, type Point } from '@halto/contract';
import type { Listing } from './Catalogue';

interface Landmark {
  name: string;
  metres: number;
}

/** Nearest first. */
export type FindLandmarks = (point: Point, maxMetres: number, count: number) => Landmark[];

const NEAR_METRES = 1500;
const FURTHEST_LANDMARK_METRES = 30_000;

/** Rows that read alike each get a landmark, and so does a street in no town. */
export function tellApart(rows: readonly Listing[], findLandmarks: FindLandmarks): Listing[] {
  const told: Listing[] = [];

  for (const row of rows) {
    const isNamesake = (other: Listing): boolean =>
      other.name === row.name && other.category === row.category;
    const alike = rows.filter(
      other => isNamesake(other) && (!row.locality || other.locality === row.locality),
    );
    const isVague = alike.length > 1 || (row.category === 'street' && !row.locality);
    const landmarks = isVague ? findLandmarks(row, FURTHEST_LANDMARK_METRES, alike.length * 2) : [];

    const locality = landmarks
      .filter(landmark => row.kind !== 'stop' || landmark.name !== row.name)
      .map(landmark => [whereabouts(landmark), row.locality].filter(Boolean).join(', '))
      .find(wording => !told.some(other => isNamesake(other) && other.locality === wording));
    told.push(locality ? { ...row, locality } : row);
  }
  return told;
}

function whereabouts({ name, metres }: Landmark): string {
  return metres <= NEAR_METRES
    ? t('planning.locality.nearStop', { stop: name })
    : t('planning.locality.farFromStop', { stop: name, kilometres: Math.round(metres / 1000) });
}
