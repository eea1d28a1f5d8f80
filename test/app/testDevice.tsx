import type { Point } from '@halto/contract';
import { EventEmitter } from 'node:events';
import { Pressable, View } from 'react-native';
import type { Device, LocationPermission, MapProps, Position } from '../../mobile/src/device';
import { position } from '../fixtures';

export interface PhoneState {
  online: boolean;
  permission: LocationPermission;
  /** The rider's answer to the system's prompts. */
  allowsWhenAsked: boolean;
  exactAlarms: boolean;
  position: Point | null;
  token: string | null;
}

// The native views keep their props, so a test can call them with `fireEvent(view, 'longPress', …)`.
function TestMap({ pins = [], ...props }: MapProps) {
  return (
    <View testID="map" {...props}>
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.label}
          onPress={() => props.onPinPress?.(pin)}
        />
      ))}
    </View>
  );
}

function fixAt(point: Point & Partial<Position>): Position {
  return { accuracyMetres: 10, metresPerSecond: null, timestamp: Date.now(), ...point };
}

/** A device whose outputs are Jest mocks, and the switches of the phone that it stands for. */
export function createTestDevice(preset: Partial<PhoneState> = {}) {
  const state: PhoneState = {
    online: true,
    permission: 'whileUsing',
    allowsWhenAsked: true,
    exactAlarms: true,
    position,
    token: null,
    ...preset,
  };
  const events = new EventEmitter().setMaxListeners(0);

  function listen(event: string, listener: (value: any) => void) {
    events.on(event, listener);
    return () => void events.off(event, listener);
  }

  const phone = {
    state,
    setOnline: (online: boolean) => events.emit('online', (state.online = online)),
    setPermission: (level: LocationPermission) =>
      events.emit('permission', (state.permission = level)),
    moveTo: (point: Point & Partial<Position>) =>
      events.emit('position', fixAt((state.position = point))),
  };

  const device: Device = {
    Map: TestMap,
    WebPage: props => <View testID="web-page" {...props} />,
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
    location: {
      permission: async () => state.permission,
      requestPermission: jest.fn(async level => {
        if (state.allowsWhenAsked && state.permission !== 'denied') phone.setPermission(level);
        else if (state.permission === 'undetermined') phone.setPermission('denied');
        return state.permission;
      }),
      onPermissionChange: listener => listen('permission', listener),
      current: async () => state.position && fixAt(state.position),
      watch: jest.fn(listener => listen('position', listener)),
    },
    keystore: {
      read: async () => state.token,
      write: async token => void (state.token = token),
      clear: async () => void (state.token = null),
    },
    speech: { speak: jest.fn(async () => {}), stop: jest.fn() },
    notifications: {
      hasPermission: jest.fn(async () => state.allowsWhenAsked),
      requestPermission: jest.fn(async () => state.allowsWhenAsked),
      isPunctual: async () => state.exactAlarms,
      openAlarmSettings: jest.fn(async () => {}),
      show: jest.fn(async () => {}),
      schedule: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
    },
    vibrate: jest.fn(),
    watchConnection(listener) {
      listener(state.online);
      return listen('online', listener);
    },
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    billing: null,
    push: null,
  };

  return { device, phone };
}
