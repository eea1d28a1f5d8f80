import type { Feature } from '../../navigation';
import { BookTaxiBusScreen } from './screens/BookTaxiBusScreen';
import { TaxiBusBookingScreen } from './screens/TaxiBusBookingScreen';
import { TaxiBusBookingsScreen } from './screens/TaxiBusBookingsScreen';

export { useBookingsOf } from './hooks/useBookingsOf';

export const taxibusFeature: Feature = {
  screens: {
    BookTaxiBus: { component: BookTaxiBusScreen },
    TaxiBusBooking: { component: TaxiBusBookingScreen },
    TaxiBusBookings: { component: TaxiBusBookingsScreen, tabBar: true },
  },
};
