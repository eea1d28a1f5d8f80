export type SharingRoutes = {
  Sharing: undefined;
  MobilityDetail: { stationId: string; pickUpAt?: string; returnAt?: string; distanceKm?: number };
};
