import type { Feature } from '../../navigation';

export const companionFeature: Feature = { screens: {} };
