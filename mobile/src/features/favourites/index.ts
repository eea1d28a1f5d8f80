import type { Feature } from '../../navigation';

export { FavouritesSection } from './components/FavouritesSection';

export const favouritesFeature: Feature = { screens: {} };
