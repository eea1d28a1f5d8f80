import CarFront from 'lucide-react-native/icons/car-front';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import type { IconSource } from '../components/ui';
import { screens } from './features';
import type { RouteName, TabName } from './types';

export interface Tab {
  name: TabName;
  icon: IconSource;
}

export const tabs: Tab[] = [
  { name: 'Plan', icon: Route },
  { name: 'Map', icon: MapIcon },
  { name: 'Sharing', icon: CarFront },
  { name: 'Tickets', icon: Ticket },
  { name: 'Account', icon: UserRound },
];

export function showsTabBar(screen: RouteName): boolean {
  return screens.get(screen)?.tabBar ?? tabs.some(tab => tab.name === screen);
}
