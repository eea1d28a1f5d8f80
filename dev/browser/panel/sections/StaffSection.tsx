import type { ReactElement } from 'react';
import type { DevInfo } from '../../control';
import { Section } from '../parts';
import { useControl } from '../useControl';

export function StaffSection(): ReactElement | null {
  const info = useControl<DevInfo>('/info');
  if (!info) return null;

  return (
    <Section title="Staff">
      <p>
        Sign in to the{' '}
        <a href={info.consoleUrl} target="_blank">
          service console
        </a>{' '}
        as <strong>{info.staffEmail}</strong>. The code arrives in the mail inbox.
      </p>
    </Section>
  );
}
