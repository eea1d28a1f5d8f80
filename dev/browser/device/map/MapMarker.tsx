import type { Point } from '@halto/contract';
import { Marker, type Map } from 'maplibre-gl';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface MapMarkerProps {
  map: Map;
  point: Point;
  layer: number;
  children: ReactNode;
}

export function MapMarker({
  map,
  point: { lat, lon },
  layer,
  children,
}: MapMarkerProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new Marker({ element }).setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lon]);

  useEffect(() => element.style.setProperty('z-index', String(layer)), [element, layer]);

  return createPortal(children, element);
}
