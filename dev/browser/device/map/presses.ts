import type { Point } from '@halto/contract';
import type { Map, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

const LONG_PRESS_MS = 500;

interface PressListeners {
  onPress(): void;
  onLongPress(point: Point): void;
}

/** Tells taps on the map from long presses. A right click counts as a long press. */
export function listenForPresses(map: Map, { onPress, onLongPress }: PressListeners): void {
  let timer: number | undefined;
  let held = false;

  const release = (): void => clearTimeout(timer);

  const hold = ({ lngLat }: MapMouseEvent | MapTouchEvent): void => {
    if (!held) onLongPress({ lat: lngLat.lat, lon: lngLat.lng });
    held = true;
  };

  for (const start of ['mousedown', 'touchstart'] as const) {
    map.on(start, event => {
      release();
      held = false;
      timer = window.setTimeout(() => hold(event), LONG_PRESS_MS);
    });
  }
  for (const end of [
    'mouseup',
    'touchend',
    'touchcancel',
    'dragstart',
    'zoomstart',
    'remove',
  ] as const) {
    map.on(end, release);
  }

  map.on('contextmenu', hold);
  map.on('click', ({ originalEvent }) => {
    if (!held && originalEvent.target === map.getCanvas()) onPress();
  });
}
