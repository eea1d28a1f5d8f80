import { currentLanguage, t } from '@halto/contract';
import { fromZonedTime } from 'date-fns-tz';
import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../../mobile/src/device';
import { nearestAllowedTime } from '../../../mobile/src/device/nearestAllowedTime';
import { useTheme } from '../../../mobile/src/theme/useTheme';
import '../controls.css';
import { toWallClock } from '../wallClock';
import './dateTimePicker.css';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { title, timeZone, minimum, maximum, onPick, onCancel } = props;
  const dayOf = (instant: Date): string => toWallClock(instant, timeZone).slice(0, 10);
  const [day, setDay] = useState(dayOf(props.value));
  const [time, setTime] = useState(toWallClock(props.value, timeZone).slice(11));
  // A phone's own picker brings its words, so the catalogues have none for these.
  const [dayLabel, timeLabel] =
    currentLanguage() === 'de' ? ['Datum', 'Uhrzeit'] : ['Date', 'Time'];
  const { scheme, colors } = useTheme();
  const look = {
    colorScheme: scheme,
    background: colors.scrim,
    '--primary': colors.primary,
    '--tint': colors.primaryTint,
    '--quiet': colors.textSecondary,
    '--border': colors.outline,
    '--text': colors.text,
    '--surface': colors.surface,
  };

  function pick(event: SyntheticEvent): void {
    event.preventDefault();
    onPick(nearestAllowedTime(fromZonedTime(`${day}T${time}`, timeZone), props));
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="picker controls" style={look}>
        <form onSubmit={pick}>
          <h2>{title}</h2>
          <label>
            {dayLabel}
            <input
              type="date"
              required
              value={day}
              min={minimum && dayOf(minimum)}
              max={maximum && dayOf(maximum)}
              onChange={event => setDay(event.target.value)}
            />
          </label>
          <label>
            {timeLabel}
            <input
              type="time"
              required
              value={time}
              onChange={event => setTime(event.target.value)}
            />
          </label>
          <button type="button" onClick={onCancel}>
            {t('common.cancel')}
          </button>
          <button className="primary">{t('common.done')}</button>
        </form>
      </div>
    </Modal>
  );
}
