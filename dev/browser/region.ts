import type { Place, Point, Region } from '@halto/contract';
import { START_POSITION } from '../demo-region/landmarks';
import { control, type DevInfo } from './control';

export async function readApi<Answer>(path: string): Promise<Answer> {
  // With no cookies, the call gets through while the phone is offline.
  const response = await fetch(`/api${path}`, { credentials: 'omit' });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);

  return answer;
}

export function readRegion(): Promise<Region> {
  return readApi('/region');
}

/** In town for the demo region, and at the centre of any other. */
export async function readStartPoint(): Promise<Point> {
  const { demo } = await control<DevInfo>('GET', '/info');
  return demo ? START_POSITION : (await readRegion()).centre;
}

export async function findPlace(text: string): Promise<Point> {
  const coordinate = /^\s*(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)\s*$/.exec(text);
  if (coordinate) return { lat: Number(coordinate[1]), lon: Number(coordinate[2]) };

  const { places } = await readApi<{ places: Place[] }>(`/places?q=${encodeURIComponent(text)}`);
  if (places.length === 0) throw new Error(`No place is called "${text}".`);
  return places[0];
}
