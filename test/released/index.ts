// What release 67346ed stored for one rider in the demo region. Those files never change.
import { readFileSync } from 'node:fs';
import type { Journey, Leg } from '@halto/contract';

export function readCaptured(name: string): string {
  return readFileSync(new URL(`67346ed/${name}`, import.meta.url), 'utf8');
}

interface Release {
  /** The server's clock at the capture. */
  now: string;
  token: string;
  /** What the release answered that rider then, by path. */
  answers: Record<string, object>;
  /** By key. A receipt, a check-out, a chat message and a preference are still unsent. */
  phone: Record<string, { state: object; version: number }>;
  journeys: (Pick<Journey, 'id' | 'ridesId'> & { legs: Partial<Leg>[] })[];
}

export const released: Release = {
  ...JSON.parse(readCaptured('session.json')),
  answers: JSON.parse(readCaptured('answers.json')),
  phone: JSON.parse(readCaptured('phone.json')),
  journeys: JSON.parse(readCaptured('journeys.json')),
};
