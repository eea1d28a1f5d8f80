import { currentCatalogue, t } from '@halto/contract';
import SystemPicker, {
  DateTimePickerAndroid,
  type IOSNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog } from '../../components/ui';
import { useTheme } from '../../theme/useTheme';
import { nearestAllowedTime } from '../nearestAllowedTime';
import type { DateTimePickerProps } from '../views';

type SystemOptions = Pick<
  IOSNativeProps,
  'timeZoneName' | 'minimumDate' | 'maximumDate' | 'minuteInterval'
>;

const MINUTE_INTERVALS = [30, 20, 15, 10, 5] as const;

function systemOptions({
  timeZone,
  minimum,
  maximum,
  minuteStep = 1,
}: DateTimePickerProps): SystemOptions {
  return {
    timeZoneName: timeZone,
    // The library throws when the limits cross.
    minimumDate: minimum && maximum && minimum > maximum ? maximum : minimum,
    maximumDate: maximum,
    minuteInterval: MINUTE_INTERVALS.find(interval => minuteStep % interval === 0) ?? 1,
  };
}

/** Android has one dialog for the day and another for the time. */
function AndroidDialogs(props: DateTimePickerProps): null {
  const pick = useEffectEvent((time: Date) => props.onPick(nearestAllowedTime(time, props)));
  const cancel = useEffectEvent(() => props.onCancel());

  const ask = useEffectEvent(
    (mode: 'date' | 'time', value: Date | null, onAnswer: (answer: Date) => void) =>
      DateTimePickerAndroid.open({
        ...systemOptions(props),
        mode,
        value: value ?? nearestAllowedTime(props.value, props),
        is24Hour: true,
        onValueChange: (_event, answer) => onAnswer(answer),
        onDismiss: cancel,
        onError: cancel,
      }),
  );

  useEffect(() => {
    ask('date', null, day => ask('time', day, pick));

    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

function IosWheels(props: DateTimePickerProps): ReactElement {
  const { scheme } = useTheme();
  const [time, setTime] = useState(() => nearestAllowedTime(props.value, props));

  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <SystemPicker
        {...systemOptions(props)}
        mode="datetime"
        display="spinner"
        locale={currentCatalogue().locale}
        themeVariant={scheme}
        value={time}
        onValueChange={(_event, turnedTo) => setTime(turnedTo)}
        style={styles.wheels}
      />
      <Button
        label={t('common.done')}
        onPress={() => props.onPick(nearestAllowedTime(time, props))}
      />
      <Button label={t('common.cancel')} variant="link" onPress={props.onCancel} />
    </Dialog>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDialogs {...props} /> : <IosWheels {...props} />;
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
