import type { Feature } from '../../navigation';

export const subscriptionFeature: Feature = { screens: {} };
