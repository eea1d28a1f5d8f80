import {
  allowedPickUps,
  allowedReturns,
  fitRentalTimes,
  t,
  type RentalLimits,
  type RentalTimes,
} from '@halto/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, List, Row, Summary, Text, Touchable } from '../../../components/ui';
import { useDevice, type DateTimePickerProps } from '../../../device';
import { useNow } from '../../../hooks';
import { regionTimeZone } from '../../../store';
import { sizes, spacing } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';
import { formatDayTime } from '../../../utils';
import { movedTo } from '../utils/draft';

type TimeFieldProps = Omit<DateTimePickerProps, 'timeZone' | 'onCancel'> & { fixed?: boolean };

function TimeField({ fixed, onPick, ...picker }: TimeFieldProps): ReactElement {
  const styles = useStyles();
  const { DateTimePicker } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const shown = formatDayTime(picker.value);

  function pick(time: Date): void {
    setIsPicking(false);
    onPick(time);
  }

  return (
    <>
      <Touchable
        disabled={fixed}
        onPress={() => setIsPicking(true)}
        style={styles.field}
        pressedColor="muted"
      >
        <Summary sentence={`${picker.title}: ${shown}`}>
          <Row gap="xxs">
            <Text variant="captionStrong">{picker.title}</Text>
            {!fixed && <Icon source={ChevronDown} size={sizes.smallIcon} color="primary" />}
          </Row>
          <Text variant="heading" color={fixed ? 'textSecondary' : 'text'}>
            {shown}
          </Text>
        </Summary>
      </Touchable>
      {isPicking && (
        <DateTimePicker
          {...picker}
          timeZone={regionTimeZone()}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface TimesCardProps {
  times: RentalTimes;
  limits: RentalLimits;
  /** For an extension, which leaves the pick-up as it is. */
  earliestReturn?: Date;
  onChange: (times: RentalTimes) => void;
  /** Rows above the times. */
  children?: ReactNode;
}

export function TimesCard({
  times,
  limits,
  earliestReturn,
  onChange,
  children,
}: TimesCardProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const pickUps = allowedPickUps(limits, now);
  const returns = allowedReturns(limits, new Date(times.pickUpAt));

  return (
    <List>
      {children}
      <View style={styles.times}>
        <TimeField
          title={t('sharing.label.pickUp')}
          fixed={earliestReturn !== undefined}
          value={new Date(times.pickUpAt)}
          minimum={pickUps.earliest}
          maximum={pickUps.latest}
          minuteStep={limits.gridMinutes}
          onPick={pickUp => onChange(fitRentalTimes(movedTo(pickUp, times), limits, now))}
        />
        <View style={styles.divider} />
        <TimeField
          title={t('sharing.label.return')}
          value={new Date(times.returnAt)}
          minimum={earliestReturn ?? returns.earliest}
          maximum={returns.latest}
          minuteStep={limits.gridMinutes}
          onPick={back => onChange({ pickUpAt: times.pickUpAt, returnAt: back.toISOString() })}
        />
      </View>
    </List>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  times: { flexDirection: 'row' },
  field: { flex: 1, paddingHorizontal: spacing.card, paddingVertical: 10 },
  divider: { width: 1, marginVertical: 10, backgroundColor: colors.border },
}));
