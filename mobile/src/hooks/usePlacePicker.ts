import type { Place } from '@halto/contract';
import { useCallback } from 'react';
import type { Routes } from '../navigation/types';
import { useAppNavigation } from '../navigation/useAppNavigation';

// Route params must be plain data, so the way back to the caller is kept here.
let answer: ((place: Place | null) => void) | undefined;

export function answerPlacePicker(place: Place | null): void {
  answer?.(place);
  answer = undefined;
}

/** Opens place search, and gives the chosen place or null if the rider turns back. */
export function usePlacePicker(): (options: Routes['PlaceSearch']) => Promise<Place | null> {
  const navigation = useAppNavigation();

  return useCallback(
    options =>
      new Promise(resolve => {
        answerPlacePicker(null);
        answer = resolve;
        navigation.navigate('PlaceSearch', options);
      }),
    [navigation],
  );
}
