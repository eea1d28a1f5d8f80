import type { Feature } from '../../navigation';

export const departuresFeature: Feature = { screens: {} };
