import CarFront from 'lucide-react-native/icons/car-front';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Fact } from '../components/FactList';

export const LINKED: Fact[] = [
  {
    icon: UserRound,
    title: 'Contact details and identifiers',
    text: 'Your e-mail address, name, account number and sign-ins.',
  },
  {
    icon: Ticket,
    title: 'Purchases and payments',
    text: 'Your tickets with their zones, your monthly ticket, payments and payment methods.',
  },
  {
    icon: MapPin,
    title: 'Check-in trips',
    text: 'The stops and times at which each trip began and ended, and the times and zones of its rides. The stops between are kept until the trip has ended or is settled.',
  },
  {
    icon: Star,
    title: 'Synced favourites and preferences',
    text: 'Including the places in your favourites.',
  },
  {
    icon: CarFront,
    title: 'Bookings',
    text: 'Your taxi-bus and car bookings with their stops and stations, and your linked car-sharing account.',
  },
  {
    icon: MessageCircle,
    title: 'Service chat',
    text: 'What you and our service team write to each other.',
  },
];

export const NOT_LINKED: Fact[] = [
  {
    icon: LocateFixed,
    title: 'Your location',
    text: 'It is sent without your account to find stops and routes, and is not stored. While you are checked in, this phone reports stops, never its position.',
  },
  {
    icon: Search,
    title: 'Your searches',
    text: 'They are sent without your account and are not stored. Recent searches stay on this phone, and go when you sign out.',
  },
];
