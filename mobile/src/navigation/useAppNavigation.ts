import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { Routes } from './types';

export function useAppNavigation(): NavigationProp<Routes> {
  return useNavigation<NavigationProp<Routes>>();
}
