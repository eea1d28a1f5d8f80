import { metresBetween, type BoundingBox, type Place, type Point } from '@halto/contract';
import { useMemo, useState } from 'react';
import { cameraBox } from '../../../device/cameraBox';
import { useRegion } from '../../../store';
import { viewAboveSheet, viewOf, withinWorld, type View } from '../utils/viewport';

/** Where the map points, or what the list is centred on. */
export interface Focus extends View {
  /** Finishes "Around …". */
  name: string;
}

interface FocusControls {
  /** Null until the phone knows either its position or the region. */
  focus: Focus | null;
  viewport: BoundingBox | null;
  setViewport: (box: BoundingBox) => void;
  showRider: (position: Point) => void;
  showPlace: (place: Place) => void;
  liftAboveSheet: (point: Point) => void;
  /** Makes what the map now shows the focus, for when the map gives way to the list. */
  holdViewport: () => void;
}

const NEIGHBOURHOOD_METRES = 1100;
const UNMOVED_METRES = 30;
const WHEREVER_IT_IS = 'the middle of the map';

function around({ lat, lon }: Point, name: string): Focus {
  return { centre: { lat, lon }, spanMetres: NEIGHBOURHOOD_METRES, name };
}

/** The rider, or else the region. A list follows the rider, but a map must not slide away. */
function useFirstFocus(position: Point | null, follows: boolean): Focus | null {
  const [rider, setRider] = useState(position);
  if (position !== rider && (follows || !rider)) setRider(position);

  // Each reading of the region is a new object, and a new focus moves the map.
  const latestRegion = useRegion();
  const [region, setRegion] = useState(latestRegion);
  if (latestRegion && !region) setRegion(latestRegion);

  return useMemo(
    () => (rider ? around(rider, 'you') : region && around(region.centre, region.name)),
    [rider, region],
  );
}

export function useFocus(position: Point | null, showsMap: boolean): FocusControls {
  const [chosen, setChosen] = useState<Focus | null>(null);
  const [reported, setReported] = useState<BoundingBox | null>(null);
  const first = useFirstFocus(position, !showsMap);

  const focus = chosen ?? first;
  // Pins load even if a map that cannot reach its tiles never says what it shows.
  const viewport = useMemo(() => reported ?? (focus && cameraBox(focus)), [reported, focus]);

  return {
    focus,
    viewport,
    setViewport: box => setReported(withinWorld(box)),
    showRider: point => setChosen(around(point, 'you')),
    showPlace: place => setChosen(around(place, place.name)),

    liftAboveSheet(point) {
      const view = reported && viewAboveSheet(reported, point);
      if (view) setChosen({ ...view, name: WHEREVER_IT_IS });
    },

    holdViewport() {
      if (!reported || !focus) return;

      const view = viewOf(reported);
      const hasMoved = metresBetween(view.centre, focus.centre) > UNMOVED_METRES;
      setChosen(
        hasMoved ? { ...view, name: WHEREVER_IT_IS } : { ...focus, spanMetres: view.spanMetres },
      );
      setReported(null);
    },
  };
}
