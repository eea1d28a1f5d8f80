import type { Feature } from '../../navigation';

export const mapFeature: Feature = { screens: {} };
