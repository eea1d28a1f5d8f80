import type { Feature } from '../../navigation';

export const accountFeature: Feature = { screens: {} };
