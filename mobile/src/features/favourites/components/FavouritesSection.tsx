import type { ReactElement } from 'react';

export function FavouritesSection(): ReactElement | null {
  return null;
}
