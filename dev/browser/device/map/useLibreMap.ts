import type { Point } from '@halto/contract';
import { Map, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { MapProps } from '../../../../mobile/src/device';
import { cameraBox, cameraPadding } from '../../../../mobile/src/device/cameraBox';
import { useTheme } from '../../../../mobile/src/theme/useTheme';
import { usePhone } from '../../phone/store';
import { listenForPresses } from './presses';
import { mapStyle } from './style';

setWorkerUrl(workerUrl);

function createMap(container: HTMLElement, interactive: boolean): Map {
  const map = new Map({
    container,
    interactive,
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    minZoom: 4,
    maxZoom: 19,
    renderWorldCopies: false,
    trackResize: false,
    locale: { 'Map.Title': 'Streets' },
  });
  map.touchZoomRotate.disableRotation();
  // A missing tile is no fault of the app's: pins and lines go on working.
  map.on('error', ({ error }) => console.warn(error.message));
  return map;
}

/** Keeps a MapLibre map in the container, in step with the camera and the lines. */
export function useLibreMap(container: RefObject<HTMLElement | null>, props: MapProps): Map | null {
  const { camera, lines, interactive = true } = props;
  const [map, setMap] = useState<Map | null>(null);
  const placedMap = useRef<Map>(null);
  const theme = useTheme();
  const withTiles = usePhone(phone => !phone.tilesFail);

  const onPress = useEffectEvent(() => props.onPress?.());
  const onLongPress = useEffectEvent((point: Point) => props.onLongPress?.(point));
  const onRest = useEffectEvent((target: Map) => {
    const [southWest, northEast] = target.getBounds().toArray();
    props.onViewportChange?.([...southWest, ...northEast]);
  });

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    let created: Map | undefined;

    const observer = new ResizeObserver(() => {
      // A covered screen has no size, and its map stays as it was.
      if (element.clientHeight === 0) return;
      if (created) return void created.resize();

      created = createMap(element, interactive);
      created.on('moveend', ({ target }) => onRest(target));
      listenForPresses(created, { onPress, onLongPress });
      setMap(created);
    });
    observer.observe(element);

    return () => {
      observer.disconnect();
      created?.remove();
    };
  }, [container, interactive]);

  useEffect(() => {
    const box = cameraBox(camera);
    if (!map || !box) return;

    map.fitBounds(box, {
      padding: cameraPadding(camera),
      linear: true,
      duration: placedMap.current === map ? 400 : 0,
    });
    placedMap.current = map;
  }, [map, camera]);

  useEffect(() => {
    map?.setStyle(mapStyle(lines ?? [], { theme, withTiles }));
  }, [map, lines, theme, withTiles]);

  return map;
}
