import { placesApi, stationsApi, UNNAMED_POINT, type Board, type Point } from '@halto/contract';
import { useState } from 'react';
import { setAnswer, useApiQuery, type Remote } from '../../../api';
import { placeAt } from '../../../utils';
import { useBoard } from '../../departures';
import { isStation, type Spot } from '../utils/spots';

interface Selection {
  selected: Spot | null;
  /** The departures of a selected stop. */
  board: Remote<Board>;
  select: (spot: Spot | null) => void;
  /** The point can be used at once, and takes its name when the server has given it. */
  selectPoint: (point: Point) => void;
}

export function useSelection(): Selection {
  const [chosen, setChosen] = useState<Spot | null>(null);

  const unnamed =
    chosen?.name === UNNAMED_POINT ? { query: { lat: chosen.lat, lon: chosen.lon } } : null;
  const named = useApiQuery(placesApi.reverse, unnamed).data?.places.at(0);

  const stationRequest = chosen && isStation(chosen) ? { params: { id: chosen.id } } : null;
  const station = useApiQuery(stationsApi.read, stationRequest, { pollMs: 60_000 }).data;

  return {
    selected: named ?? station ?? chosen,
    board: useBoard(chosen?.kind === 'stop' ? chosen.id : null),
    select(spot) {
      if (spot && isStation(spot)) setAnswer(stationsApi.read, { params: { id: spot.id } }, spot);
      setChosen(spot);
    },
    selectPoint: point => setChosen(placeAt(point, UNNAMED_POINT)),
  };
}
