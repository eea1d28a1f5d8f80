import type { Feature } from '../../navigation';
import { RentalBar } from './components/RentalBar';
import { SharingBackground } from './components/SharingBackground';
import { CarBookingScreen } from './screens/CarBookingScreen';
import { ChangeCarTimesScreen } from './screens/ChangeCarTimesScreen';
import { FindCarScreen } from './screens/FindCarScreen';
import { KnownDamageScreen } from './screens/KnownDamageScreen';
import { LinkAccountScreen } from './screens/LinkAccountScreen';
import { LinkedAccountScreen } from './screens/LinkedAccountScreen';
import { MobilityDetailScreen } from './screens/MobilityDetailScreen';
import { PastCarBookingsScreen } from './screens/PastCarBookingsScreen';
import { ReportProblemScreen } from './screens/ReportProblemScreen';
import { ReviewCarScreen } from './screens/ReviewCarScreen';
import { SharingScreen } from './screens/SharingScreen';
import { WayBackScreen } from './screens/WayBackScreen';

export { LinkedAccountsSection } from './components/link/LinkedAccountsSection';
export { StationRow } from './components/StationRow';
export { StationTile } from './components/StationTile';
export { describeAvailability } from './utils/stationWords';

export const sharingFeature: Feature = {
  screens: {
    Sharing: { component: SharingScreen },
    FindCar: { component: FindCarScreen, tabBar: true },
    MobilityDetail: { component: MobilityDetailScreen },
    LinkAccount: { component: LinkAccountScreen },
    LinkedAccount: { component: LinkedAccountScreen },
    ReviewCar: { component: ReviewCarScreen },
    CarBooking: { component: CarBookingScreen, tabBar: true },
    ChangeCarTimes: { component: ChangeCarTimesScreen },
    WayBack: { component: WayBackScreen },
    KnownDamage: { component: KnownDamageScreen },
    ReportProblem: { component: ReportProblemScreen },
    PastCarBookings: { component: PastCarBookingsScreen, tabBar: true },
  },
  Background: SharingBackground,
  Bar: RentalBar,
};
