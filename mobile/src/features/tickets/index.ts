import type { Feature } from '../../navigation';

export const ticketsFeature: Feature = { screens: {} };
