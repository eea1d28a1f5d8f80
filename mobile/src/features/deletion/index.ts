import type { Feature } from '../../navigation';

export const deletionFeature: Feature = { screens: {} };
