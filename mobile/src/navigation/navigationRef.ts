import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import type { Routes, TabName } from './types';

/** For code outside any screen. It acts on the stack of the open tab. */
export const navigationRef = createNavigationContainerRef<Routes>();

/** Switches to a tab and goes back to its first screen. */
export function showTab<Name extends TabName>(tab: Name, params?: Routes[Name]): void {
  navigationRef.dispatch(CommonActions.navigate(`${tab}Tab`, { screen: tab, params, pop: true }));
}
