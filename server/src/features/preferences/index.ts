import type { Feature, Services } from '../../feature';

export function createPreferences(parts: Services): Feature {
  void parts;
  return {};
}
