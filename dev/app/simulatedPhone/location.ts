import type { LocationService, Position } from '../../../mobile/src/device';
import type { PhoneControls } from './controls';
import type { PhoneState } from './state';

function visiblePosition({ locationPermission, hasFix, position }: PhoneState): Position | null {
  const allowed = locationPermission === 'whileUsing' || locationPermission === 'always';
  return allowed && hasFix ? position : null;
}

export function simulateLocation({ read, update, watch }: PhoneControls): LocationService {
  function freshPosition(): Position | null {
    const position = visiblePosition(read());
    return position && { ...position, timestamp: Date.now() };
  }

  return {
    permission: async () => read().locationPermission,

    async requestPermission(level) {
      const { locationPermission, allowsWhenAsked } = read();

      if (locationPermission === 'undetermined') {
        update({ locationPermission: allowsWhenAsked ? level : 'denied' });
      } else if (locationPermission === 'whileUsing' && allowsWhenAsked) {
        update({ locationPermission: level });
      }
      return read().locationPermission;
    },

    onPermissionChange: listener => watch(phone => phone.locationPermission, listener),

    current: async () => freshPosition(),

    watch(listener) {
      let watching = true;
      const report = (position: Position | null): void => {
        if (watching && position) listener(position);
      };

      queueMicrotask(() => report(freshPosition()));
      const stop = watch(visiblePosition, report);

      return () => {
        watching = false;
        stop();
      };
    },
  };
}
