import { useState, type ReactElement } from 'react';
import type { DevInfo } from '../../control';
import { playRide } from '../../ride/playRide';
import { Section, Toggle } from '../parts';
import { useAction, useControl } from '../useControl';

export function RideSection(): ReactElement {
  const isDemo = useControl<DevInfo>('/info')?.demo;
  const [typed, setTyped] = useState<string | null>(null);
  const [walksAway, setWalksAway] = useState(true);
  const play = useAction(playRide);
  const to = typed ?? (isDemo ? 'Campus' : '');

  return (
    <Section title="Ride" error={play.error}>
      <small>
        Check in under Tickets first. The phone then walks to its stop and takes the next journey,
        in a few seconds.
      </small>
      <form className="row" action={() => play.mutate({ to, walksAway })}>
        <input
          required
          aria-label="Ride to"
          placeholder="Stop to ride to"
          value={to}
          onChange={event => setTyped(event.target.value)}
        />
        <button disabled={play.isPending}>{play.isPending ? 'Riding…' : 'Play ride'}</button>
      </form>
      <Toggle label="Walk away afterwards" value={walksAway} onChange={setWalksAway} />
    </Section>
  );
}
