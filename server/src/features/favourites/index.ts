import type { Feature, Services } from '../../feature';

export function createFavourites(parts: Services): Feature {
  void parts;
  return {};
}
