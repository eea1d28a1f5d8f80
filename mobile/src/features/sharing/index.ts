import type { Feature } from '../../navigation';

export const sharingFeature: Feature = { screens: {} };
