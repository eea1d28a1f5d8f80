import type { Feature } from '../../navigation';

export const paymentsFeature: Feature = { screens: {} };
