import type { CarDraft } from './utils/draft';

export type SharingRoutes = {
  Sharing: undefined;
  MobilityDetail: { stationId: string; pickUpAt?: string; returnAt?: string; distanceKm?: number };
  /** Opened by `useLinkFlow`. With `replacesLink`, a link that works is not the one needed. */
  LinkAccount: { draft?: CarDraft; replacesLink?: boolean };
  LinkedAccount: undefined;
  ReviewCar: { draft: CarDraft; justLinked?: boolean };
  CarBooking: { id: string };
  ChangeCarTimes: { id: string; action: 'change' | 'extend' };
  PastCarBookings: undefined;
};
