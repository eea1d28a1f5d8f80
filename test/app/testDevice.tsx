import { Pressable, View } from 'react-native';
import { createStore } from 'zustand';
import { controlsOf } from '../../dev/app/simulatedPhone/controls';
import { simulateDevice } from '../../dev/app/simulatedPhone/device';
import { newPhone, type Move, type PhoneState } from '../../dev/app/simulatedPhone/state';
import type { Device, LocationPermission, MapProps } from '../../mobile/src/device';
import { position as usualPosition } from '../fixtures';

export interface PhonePreset extends Partial<Omit<PhoneState, 'position' | 'locationPermission'>> {
  position?: Move | null;
  permission?: LocationPermission;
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

/** The simulated phone of `npm run dev`, with Jest spying on what the app asks of it. */
export function createTestDevice({
  position = usualPosition,
  permission: locationPermission = 'whileUsing',
  ...preset
}: PhonePreset = {}) {
  const notificationPermission = preset.allowsWhenAsked === false ? 'denied' : 'granted';
  const controls = controlsOf(createStore(() => newPhone));
  controls.update({ locationPermission, notificationPermission, ...preset });

  // With no speed in the fixes, the app has to work it out.
  const moveTo = (move: Move) => controls.moveTo({ metresPerSecond: null, ...move });
  if (position) moveTo(position);

  const device: Device = {
    ...simulateDevice(controls),
    Map: TestMap,
    WebPage: props => <View testID="web-page" {...props} />,
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
  };
  for (const name of ['vibrate', 'openUrl', 'openSettings']) device[name] = jest.fn(device[name]);
  for (const part of [device.location, device.speech, device.notifications])
    for (const name of Object.keys(part)) part[name] = jest.fn(part[name]);

  return { device, phone: { ...controls, moveTo } };
}
