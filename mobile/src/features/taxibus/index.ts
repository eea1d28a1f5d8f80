import type { Feature } from '../../navigation';
import { TaxiBusBackground } from './components/TaxiBusBackground';
import { BookTaxiBusScreen } from './screens/BookTaxiBusScreen';
import { TaxiBusBookingScreen } from './screens/TaxiBusBookingScreen';
import { TaxiBusBookingsScreen } from './screens/TaxiBusBookingsScreen';

export { useBookingsOf } from './hooks/useBookings';

export const taxibusFeature: Feature = {
  Background: TaxiBusBackground,
  screens: {
    BookTaxiBus: { component: BookTaxiBusScreen },
    TaxiBusBooking: { component: TaxiBusBookingScreen },
    TaxiBusBookings: { component: TaxiBusBookingsScreen, tabBar: true },
  },
};
