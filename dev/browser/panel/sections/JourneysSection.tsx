import type { ReactElement } from 'react';
import { JOURNEYS_TO_TRY } from '../../../demo-region/landmarks';
import type { DevInfo } from '../../control';
import { Section } from '../parts';
import { useControl } from '../useControl';

export function JourneysSection(): ReactElement | null {
  if (!useControl<DevInfo>('/info')?.demo) return null;

  return (
    <Section title="Journeys to try">
      <ul>
        {JOURNEYS_TO_TRY.map(({ from, to, shows }) => (
          <li key={shows}>
            {from} to {to}
            <small>{shows}</small>
          </li>
        ))}
      </ul>
    </Section>
  );
}
