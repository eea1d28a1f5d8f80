import { accountFeature } from '../features/account';
import { chatFeature } from '../features/chat';
import { checkinFeature } from '../features/checkin';
import { companionFeature } from '../features/companion';
import { deletionFeature } from '../features/deletion';
import { departuresFeature } from '../features/departures';
import { favouritesFeature } from '../features/favourites';
import { mapFeature } from '../features/map';
import { paymentsFeature } from '../features/payments';
import { planFeature } from '../features/plan';
import { preferencesFeature } from '../features/preferences';
import { sharingFeature } from '../features/sharing';
import { subscriptionFeature } from '../features/subscription';
import { taxibusFeature } from '../features/taxibus';
import { ticketsFeature } from '../features/tickets';
import type { Feature, RouteName, ScreenEntry } from './types';

export const features: Feature[] = [
  accountFeature,
  chatFeature,
  checkinFeature,
  companionFeature,
  deletionFeature,
  departuresFeature,
  favouritesFeature,
  mapFeature,
  paymentsFeature,
  planFeature,
  preferencesFeature,
  sharingFeature,
  subscriptionFeature,
  taxibusFeature,
  ticketsFeature,
];

export const screens = new Map(
  features.flatMap(feature => Object.entries(feature.screens)) as [
    RouteName,
    ScreenEntry<RouteName>,
  ][],
);
