import type { LocationService, Position } from '../../../mobile/src/device';
import type { PhoneState } from '../phone/state';
import { readPhone, updatePhone, watchPhone } from '../phone/store';

function visiblePosition({ locationPermission, hasFix, position }: PhoneState): Position | null {
  const allowed = locationPermission === 'whileUsing' || locationPermission === 'always';
  return allowed && hasFix ? position : null;
}

function freshPosition(): Position | null {
  const position = visiblePosition(readPhone());
  return position && { ...position, timestamp: Date.now() };
}

export const locationService: LocationService = {
  permission: async () => readPhone().locationPermission,

  async requestPermission(level) {
    const { locationPermission, allowsWhenAsked } = readPhone();

    if (locationPermission === 'undetermined') {
      updatePhone({ locationPermission: allowsWhenAsked ? level : 'denied' });
    } else if (locationPermission === 'whileUsing' && allowsWhenAsked) {
      updatePhone({ locationPermission: level });
    }
    return readPhone().locationPermission;
  },

  onPermissionChange: listener => watchPhone(phone => phone.locationPermission, listener),

  current: async () => freshPosition(),

  watch(listener) {
    let watching = true;
    const report = (position: Position | null): void => {
      if (watching && position) listener(position);
    };

    queueMicrotask(() => report(freshPosition()));
    const stop = watchPhone(visiblePosition, report);

    return () => {
      watching = false;
      stop();
    };
  },
};
