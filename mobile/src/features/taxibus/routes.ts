import type { Journey } from '@halto/contract';

export type TaxibusRoutes = {
  BookTaxiBus: { journey: Journey; legIndex: number };
  TaxiBusBooking: { id: string };
  TaxiBusBookings: undefined;
};
