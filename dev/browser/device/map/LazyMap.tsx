import { lazy, Suspense, type ReactElement } from 'react';
import type { MapProps } from '../../../../mobile/src/device';
import './map.css';

const LibreMap = lazy(async () => ({ default: (await import('./LibreMap')).LibreMap }));

export function LazyMap(props: MapProps): ReactElement {
  return (
    <div className="map" role="group" aria-label={props.accessibilityLabel}>
      <Suspense>
        <LibreMap {...props} />
      </Suspense>
    </div>
  );
}
