import type { Mode, Vehicle } from '@halto/contract';
import Bike from 'lucide-react-native/icons/bike';
import BusFront from 'lucide-react-native/icons/bus-front';
import CableCar from 'lucide-react-native/icons/cable-car';
import CarFront from 'lucide-react-native/icons/car-front';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Footprints from 'lucide-react-native/icons/footprints';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { IconSource } from '../ui';

const icons: Record<Mode | Vehicle, IconSource> = {
  walk: Footprints,
  bike: Bike,
  carshare: CarFront,
  bus: BusFront,
  taxibus: CarTaxiFront,
  rail: TrainFront,
  train: TrainFront,
  tram: TramFront,
  metro: TrainFrontTunnel,
  ferry: Ship,
  cablecar: CableCar,
  funicular: CableCar,
};

export function modeIcon({ mode, vehicle }: { mode: Mode; vehicle?: Vehicle }): IconSource {
  return icons[vehicle ?? mode];
}
