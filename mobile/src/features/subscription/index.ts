import type { Feature } from '../../navigation';
import { SubscriptionBackground } from './components/SubscriptionBackground';

export { MonthCard } from './components/MonthCard';
export { MonthlyPanel } from './screens/MonthlyPanel';
export { useSubscription } from './services/subscription';
export { isRunning, ticketToShow } from './utils/standing';

export const subscriptionFeature: Feature = { screens: {}, Background: SubscriptionBackground };
