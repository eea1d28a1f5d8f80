import type { Feature } from '../../navigation';

export const taxibusFeature: Feature = { screens: {} };
