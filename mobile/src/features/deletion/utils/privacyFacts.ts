import { t } from '@halto/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Fact } from '../components/FactList';

const ICONS = {
  contact: UserRound,
  purchases: Ticket,
  checkIns: MapPin,
  favourites: Star,
  bookings: CarFront,
  chat: MessageCircle,
  location: LocateFixed,
  searches: Search,
};

function factAbout(topic: keyof typeof ICONS): Fact {
  return {
    icon: ICONS[topic],
    title: t(`deletion.privacy.facts.${topic}.title`),
    text: t(`deletion.privacy.facts.${topic}.text`),
  };
}

const LINKED = ['contact', 'purchases', 'checkIns', 'favourites', 'bookings', 'chat'] as const;
const UNLINKED = ['location', 'searches'] as const;

export const linkedFacts = (): Fact[] => LINKED.map(factAbout);
export const unlinkedFacts = (): Fact[] => UNLINKED.map(factAbout);
