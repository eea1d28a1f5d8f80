import type { Feature, Services } from '../../feature';
import type { Planning } from '../planning';

export type TaxiBus = Feature;

export function createTaxiBus(parts: Services & { planning: Planning }): TaxiBus {
  void parts;
  return {};
}
