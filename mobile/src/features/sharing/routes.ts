import type { CarProblem, Place } from '@halto/contract';
import type { CarDraft } from './utils/draft';

export type SharingRoutes = {
  Sharing: undefined;
  /** Near the rider, if no place is given. */
  FindCar: { near?: Place };
  MobilityDetail: { stationId: string; pickUpAt?: string; returnAt?: string; distanceKm?: number };
  /** Opened by `useLinkFlow`. With `replacesLink`, a link that works is not the one needed. */
  LinkAccount: { draft?: CarDraft; replacesLink?: boolean };
  LinkedAccount: undefined;
  ReviewCar: { draft: CarDraft; justLinked?: boolean };
  CarBooking: { id: string };
  /** `minutes` is by how much the rider needs the booking moved or extended. */
  ChangeCarTimes: { id: string; action: 'change' | 'extend'; minutes?: number };
  WayBack: { id: string };
  KnownDamage: { id: string };
  ReportProblem: { id: string; kind?: CarProblem['kind'] };
  PastCarBookings: undefined;
};
