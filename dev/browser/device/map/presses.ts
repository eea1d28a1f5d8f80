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
  let dueAt = Infinity;
  let held = false;

  const release = (): void => {
    clearTimeout(timer);
    dueAt = Infinity;
  };

  const hold = ({ lngLat }: MapMouseEvent | MapTouchEvent): void => {
    if (!held) onLongPress({ lat: lngLat.lat, lon: lngLat.lng });
    held = true;
  };

  for (const start of ['mousedown', 'touchstart'] as const) {
    map.on(start, event => {
      release();
      held = false;
      dueAt = event.originalEvent.timeStamp + LONG_PRESS_MS;
      timer = window.setTimeout(() => hold(event), LONG_PRESS_MS);
    });
  }

  // A busy page can hear of the release before the timer fires.
  map.on('mouseup', event => event.originalEvent.timeStamp >= dueAt && hold(event));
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
