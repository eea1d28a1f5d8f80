import { metresBetween, type BoundingBox, type Place, type Point } from '@halto/contract';
import { useMemo, useState } from 'react';
import { cameraBox } from '../../../device/cameraBox';
import { useSentPosition } from '../../../hooks';
import { useRegion } from '../../../store';
import { placeName } from '../../../utils';
import { viewAboveSheet, viewOf, withinWorld, type View } from '../utils/viewport';

/** What the list is centred on, and how the map shows it. */
export interface Focus {
  point: Point;
  kind: 'rider' | 'middle' | 'region' | 'place';
  /** Of the region or the place. */
  name: string;
  camera: View;
}

interface FocusControls {
  /** Null until the phone knows either its position or the region. */
  focus: Focus | null;
  viewport: BoundingBox | null;
  setViewport: (box: BoundingBox) => void;
  showRider: (position: Point) => void;
  showPlace: (place: Place) => void;
  liftAboveSheet: (point: Point, sheet: keyof typeof CLEAR_SHARES) => void;
  /** Makes what the map now shows the focus, for when the map gives way to the list. */
  holdViewport: () => void;
}

const NEIGHBOURHOOD_METRES = 1100;
const UNMOVED_METRES = 30;
/** How much of the map, from its top, stays in sight above each kind of sheet. */
const CLEAR_SHARES = { tall: 0.25, short: 0.6 };

function around({ lat, lon }: Point, kind: Focus['kind'], name = ''): Focus {
  const point = { lat, lon };
  return { point, kind, name, camera: { centre: point, spanMetres: NEIGHBOURHOOD_METRES } };
}

function middleOf(camera: View): Focus {
  return { point: camera.centre, kind: 'middle', name: '', camera };
}

/** A place that was searched for opens its sheet, so it stands at the top of its neighbourhood. */
function aboveItsSheet(place: Place): Focus {
  const focus = around(place, 'place', placeName(place));
  const box = cameraBox(focus.camera);
  return { ...focus, camera: (box && viewAboveSheet(box, place, 0)) ?? focus.camera };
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
    () => (rider ? around(rider, 'rider') : region && around(region.centre, 'region', region.name)),
    [rider, region],
  );
}

export function useFocus(position: Point | null, showsMap: boolean): FocusControls {
  const [chosen, setChosen] = useState<Focus | null>(null);
  const [reported, setReported] = useState<BoundingBox | null>(null);
  const first = useFirstFocus(useSentPosition(position), !showsMap);

  const followsRider = !showsMap && chosen?.kind === 'rider';
  const focus = chosen && !followsRider ? chosen : first;
  // Pins load even if a map that cannot reach its tiles never says what it shows.
  const viewport = useMemo(() => reported ?? (focus && cameraBox(focus.camera)), [reported, focus]);

  return {
    focus,
    viewport,
    setViewport: box => setReported(withinWorld(box)),
    showRider: point => setChosen(around(point, 'rider')),
    showPlace: place => setChosen(aboveItsSheet(place)),

    liftAboveSheet(point, sheet) {
      const camera = reported && viewAboveSheet(reported, point, CLEAR_SHARES[sheet]);
      if (camera) setChosen(middleOf(camera));
    },

    holdViewport() {
      if (!reported || !focus) return;

      const camera = viewOf(reported);
      const hasMoved = metresBetween(camera.centre, focus.camera.centre) > UNMOVED_METRES;
      setChosen(hasMoved ? middleOf(camera) : { ...focus, camera });
      setReported(null);
    },
  };
}
