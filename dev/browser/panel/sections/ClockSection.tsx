import { addMinutes } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { useState, type ReactElement } from 'react';
import { control } from '../../control';
import { skipTime } from '../../phone/store';
import { toWallClock } from '../../wallClock';
import { Section } from '../parts';
import { useAction, useControl, useTimeZone } from '../useControl';

interface Clock {
  now: string;
}

const jumps = { '+1 min': 1, '+10 min': 10, '+1 h': 60, '+1 day': 1440 };

async function moveClock(to: (now: Date) => Date): Promise<void> {
  const before = new Date((await control<Clock>('GET', '/clock')).now);
  const now = to(before);

  await control('PUT', '/clock', { now });
  skipTime(now.getTime() - before.getTime());
}

export function ClockSection(): ReactElement | null {
  const clock = useControl<Clock>('/clock', 2000);
  const timeZone = useTimeZone();
  const [typed, setTyped] = useState<string | null>(null);
  const move = useAction(moveClock);
  if (!clock || !timeZone) return null;

  const wallClock = typed ?? toWallClock(clock.now, timeZone);
  const set = (): void =>
    move.mutate(() => fromZonedTime(wallClock, timeZone), { onSuccess: () => setTyped(null) });

  return (
    <Section title="Clock" error={move.error}>
      <small>
        {formatInTimeZone(clock.now, timeZone, 'EEE d MMM yyyy, HH:mm')} in {timeZone}
      </small>
      <form className="row" action={set}>
        <input
          type="datetime-local"
          required
          aria-label="The server's time"
          value={wallClock}
          onChange={event => setTyped(event.target.value)}
        />
        <button disabled={move.isPending}>Set</button>
      </form>
      <div className="row">
        {Object.entries(jumps).map(([label, minutes]) => (
          <button
            key={label}
            disabled={move.isPending}
            onClick={() => move.mutate(now => addMinutes(now, minutes))}
          >
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}
