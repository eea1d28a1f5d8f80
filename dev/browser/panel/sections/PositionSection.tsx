import { useState, type ReactElement } from 'react';
import { movePhone, updatePhone, usePhone } from '../../phone/store';
import { findPlace, readStartPoint } from '../../region';
import { Choice, Section, Toggle } from '../parts';
import { useAction } from '../useControl';

const permissions = {
  undetermined: 'Not asked yet',
  denied: 'Denied',
  whileUsing: 'While using',
  always: 'Always',
};

export function PositionSection(): ReactElement {
  const { position, locationPermission, hasFix } = usePhone();
  const [place, setPlace] = useState('');
  const move = useAction(async (text: string | null) =>
    movePhone(await (text ? findPlace(text) : readStartPoint())),
  );

  return (
    <Section title="Position" error={move.error}>
      <form className="row" action={() => move.mutate(place)}>
        <input
          required
          aria-label="Place or coordinate"
          placeholder="Place, or lat, lon"
          value={place}
          onChange={event => setPlace(event.target.value)}
        />
        <button>Move</button>
        <button type="button" onClick={() => move.mutate(null)}>
          Reset
        </button>
      </form>
      {position && (
        <small>
          Now at {position.lat.toFixed(5)}, {position.lon.toFixed(5)}
        </small>
      )}
      <Choice
        label="Location permission"
        value={locationPermission}
        options={permissions}
        onChange={value => updatePhone({ locationPermission: value })}
      />
      <Toggle
        label="No GPS signal"
        value={!hasFix}
        onChange={lost => updatePhone({ hasFix: !lost })}
      />
    </Section>
  );
}
