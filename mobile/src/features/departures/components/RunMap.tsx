import { decodePath, metresBetween, t, type Point, type Run } from '@halto/contract';
import { useMemo, type ReactElement } from 'react';
import { MapPreview } from '../../../components/common';
import { useTheme } from '../../../theme/useTheme';
import { colorOfLine, paled } from '../../../utils';
import type { Span } from '../utils/runCalls';

/** A path may pass a stop twice, and a pass this much further off still counts as the first. */
const SAME_STOP_METRES = 30;

/** For each stop, the point of the path at which the vehicle calls there. */
function pointsOfCalls(path: Point[], stops: Point[]): number[] {
  let reached = 0;

  return stops.map(stop => {
    const gaps = path.slice(reached).map(point => metresBetween(point, stop));
    const least = gaps.reduce((one, other) => Math.min(one, other));
    reached += gaps.findIndex(gap => gap <= least + SAME_STOP_METRES);
    return reached;
  });
}

/** The whole run, with the rider's part in full colour. */
export function RunMap({ run, first, last }: { run: Run } & Span): ReactElement {
  const theme = useTheme();
  const { calls } = run;
  const color = colorOfLine(run, theme);
  const camera = useMemo(() => ({ fit: decodePath(run.path) }), [run.path]);

  const shapes = useMemo(() => {
    const path = camera.fit;
    const points = pointsOfCalls(path, calls);
    const part = path.slice(points[first], points[last] + 1);

    return {
      lines: [
        { id: 'run', points: path, color: paled(color, theme), dotted: false },
        { id: 'part', points: part, color, dotted: false },
      ],
      pins: [calls[first], calls[last]].map(({ lat, lon, name }, index) => ({
        id: `end-${index}`,
        kind: 'change' as const,
        lat,
        lon,
        label: name,
        color,
      })),
    };
  }, [camera, calls, first, last, color, theme]);

  return <MapPreview accessibilityLabel={t('departures.run.map')} camera={camera} {...shapes} />;
}
