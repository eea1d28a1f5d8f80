import { MIN_SEARCH_LENGTH, placesApi, type ListedPlace, type Point } from '@halto/contract';
import { useDeferredValue, useState } from 'react';
import { useApiQuery, type Remote } from '../../../api';
import { useDebounced } from '../../../hooks';
import { useIsSlow } from '../../../hooks/useIsSlow';

const DEBOUNCE_MS = 300;

interface PlaceMatches {
  matches: Remote<{ places: ListedPlace[] }>;
  /** The text that the rows answer, which lags behind the typing. */
  searched: string;
}

export function usePlaceMatches(
  text: string,
  stopsOnly: boolean,
  position: Point | null,
): PlaceMatches {
  // Fixed, so that rows do not swap under the finger of a rider on the move.
  const [near] = useState(position);
  const typed = text.trim();
  const q = useDebounced(typed, DEBOUNCE_MS);
  const query = { q, kind: stopsOnly ? ('stop' as const) : undefined, ...near };
  const matches = useApiQuery(placesApi.search, q.length >= MIN_SEARCH_LENGTH ? { query } : null, {
    keepPrevious: true,
  });

  const [answered, setAnswered] = useState('');
  if (matches.updatedAt && answered !== q) setAnswered(q);

  // Deferred, so that a keystroke can interrupt the drawing of the rows.
  const rows = useDeferredValue(matches.data);
  const searched = useDeferredValue(answered);

  // While a rider types on, the last rows bridge a short wait, so that the list does not blink.
  const isOverdue = useIsSlow(matches.updatedAt === null);
  const isTypingOn = typed.startsWith(searched) || searched.startsWith(typed);
  const data = isTypingOn && !isOverdue ? rows : undefined;

  return { matches: { ...matches, data }, searched };
}
