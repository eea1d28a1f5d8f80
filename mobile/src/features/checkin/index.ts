import type { Feature } from '../../navigation';

export const checkinFeature: Feature = { screens: {} };
