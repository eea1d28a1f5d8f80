import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountRoutes } from '../features/account/routes';
import type { ChatRoutes } from '../features/chat/routes';
import type { CompanionRoutes } from '../features/companion/routes';
import type { DeletionRoutes } from '../features/deletion/routes';
import type { DeparturesRoutes } from '../features/departures/routes';
import type { FavouritesRoutes } from '../features/favourites/routes';
import type { MapRoutes } from '../features/map/routes';
import type { PaymentsRoutes } from '../features/payments/routes';
import type { PlanRoutes } from '../features/plan/routes';
import type { PreferencesRoutes } from '../features/preferences/routes';
import type { SharingRoutes } from '../features/sharing/routes';
import type { TaxibusRoutes } from '../features/taxibus/routes';
import type { TicketsRoutes } from '../features/tickets/routes';

export type Routes = AccountRoutes &
  ChatRoutes &
  CompanionRoutes &
  DeletionRoutes &
  DeparturesRoutes &
  FavouritesRoutes &
  MapRoutes &
  PaymentsRoutes &
  PlanRoutes &
  PreferencesRoutes &
  SharingRoutes &
  TaxibusRoutes &
  TicketsRoutes;

export type RouteName = keyof Routes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

/** A tab goes by the name of its first screen. */
export type TabName = 'Plan' | 'Map' | 'Sharing' | 'Tickets' | 'Account';

export type TabRoutes = Record<`${TabName}Tab`, NavigatorScreenParams<Routes> | undefined>;

export interface ScreenEntry<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Keeps the tab bar under this screen. */
  tabBar?: boolean;
}

/** What a feature adds to the app. */
export interface Feature {
  screens: { [Name in RouteName]?: ScreenEntry<Name> };
  /** Mounted for as long as the app runs. */
  Background?: ComponentType;
  /** Drawn just above the tab bar. */
  Bar?: ComponentType;
  /** Drawn on the corner of a tab's icon. */
  tabBadges?: Partial<Record<TabName, ComponentType>>;
}
