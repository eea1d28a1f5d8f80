import type { ListedPlace } from '@halto/contract';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import Cross from 'lucide-react-native/icons/cross';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import { modeIcon } from '../../../components/common';
import type { IconSource } from '../../../components/ui';
import { categoryCodeOf } from './placeCategory';

const CATEGORY_ICONS: [RegExp, IconSource][] = [
  [/university|college|school|kindergarten/i, GraduationCap],
  [/library/i, Library],
  [/hospital|clinic|doctor|dentist|pharmacy/i, Cross],
  [/restaurant|cafe|food|^pub$|^bar$/i, Utensils],
  [/shop|market|store|bakery/i, ShoppingBag],
  [/hotel|hostel|guestHouse/i, BedDouble],
  [/museum|theatre|townHall|castle|monument|worship/i, Landmark],
  [/^park$|garden|zoo|playground/i, Trees],
];

export function placeIcon(place: ListedPlace): IconSource {
  const { kind, lines } = place;
  if (kind === 'address') return MapPin;
  if (kind === 'stop')
    return modeIcon(lines.find(line => line.mode === 'rail') ?? lines[0] ?? { mode: 'bus' });

  const code = categoryCodeOf(place);
  return CATEGORY_ICONS.find(([codes]) => codes.test(code))?.[1] ?? Building;
}
