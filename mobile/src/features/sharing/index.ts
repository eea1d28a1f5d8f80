import type { Feature } from '../../navigation';
import { SharingBackground } from './components/SharingBackground';
import { CarBookingScreen } from './screens/CarBookingScreen';
import { ChangeCarTimesScreen } from './screens/ChangeCarTimesScreen';
import { LinkAccountScreen } from './screens/LinkAccountScreen';
import { LinkedAccountScreen } from './screens/LinkedAccountScreen';
import { MobilityDetailScreen } from './screens/MobilityDetailScreen';
import { PastCarBookingsScreen } from './screens/PastCarBookingsScreen';
import { ReviewCarScreen } from './screens/ReviewCarScreen';
import { SharingScreen } from './screens/SharingScreen';

export { LinkedAccountsSection } from './components/link/LinkedAccountsSection';
export { StationRow } from './components/StationRow';
export { StationTile } from './components/StationTile';
export { describeAvailability } from './utils/stationWords';

export const sharingFeature: Feature = {
  screens: {
    Sharing: { component: SharingScreen },
    MobilityDetail: { component: MobilityDetailScreen },
    LinkAccount: { component: LinkAccountScreen },
    LinkedAccount: { component: LinkedAccountScreen },
    ReviewCar: { component: ReviewCarScreen },
    CarBooking: { component: CarBookingScreen, tabBar: true },
    ChangeCarTimes: { component: ChangeCarTimesScreen },
    PastCarBookings: { component: PastCarBookingsScreen, tabBar: true },
  },
  Background: SharingBackground,
};
