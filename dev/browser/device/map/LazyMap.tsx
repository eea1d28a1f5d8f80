import { lazy, Suspense, type ReactElement } from 'react';
import type { MapProps } from '../../../../mobile/src/device';
import { useTheme } from '../../../../mobile/src/theme/useTheme';
import './map.css';

const LibreMap = lazy(async () => ({ default: (await import('./LibreMap')).LibreMap }));

export function LazyMap(props: MapProps): ReactElement {
  const background = useTheme().mapColors.land;

  return (
    <div className="map" role="group" aria-label={props.accessibilityLabel} style={{ background }}>
      <Suspense>
        <LibreMap {...props} />
      </Suspense>
    </div>
  );
}
