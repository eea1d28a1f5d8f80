import { z } from 'zod';
import type { Feature, Services } from '../../feature';
import type { Stations } from '../stations';

export type Carshare = Feature;

export function createCarshare(parts: Services & { stations: Stations }): Carshare {
  void parts;
  return {};
}
export const carshareSettingsSchema = z.object({}).transform(() => null);
