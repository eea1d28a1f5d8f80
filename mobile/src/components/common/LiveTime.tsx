import { delayMinutes, isLate, shownTime, t, type CallEvent } from '@halto/contract';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatDelay, formatTime } from '../../utils';
import { Icon, Text } from '../ui';

interface CallTime {
  planned: string;
  live: string | null;
  event: CallEvent;
}

/** Says that a time comes from live data. */
export function LiveMark(): ReactElement {
  return (
    <View collapsable={false} role="img" aria-label={t('common.live')}>
      <Icon source={Rss} size={12} color="good" />
    </View>
  );
}

interface LiveTimeProps extends CallTime {
  cancelled?: boolean;
  /** Gives a time that live data confirms the live mark. */
  isCurrent?: boolean;
  /** Puts the live time under the planned one. */
  stacked?: boolean;
}

/** The planned time, and the live time where it differs: in red from 3 minutes late. */
export function LiveTime({
  planned,
  live,
  event,
  cancelled,
  isCurrent,
  stacked,
}: LiveTimeProps): ReactElement {
  const delay = cancelled ? null : delayMinutes(planned, live, event);

  return (
    <View style={!stacked && styles.sideBySide}>
      {delay === 0 && isCurrent && <LiveMark />}
      <Text variant="strong" tabular struck={cancelled}>
        {formatTime(shownTime(planned, event))}
      </Text>
      {live && delay ? (
        <Text
          variant={stacked ? 'captionStrong' : 'strong'}
          color={isLate(delay) ? 'danger' : 'text'}
          tabular
        >
          {formatTime(shownTime(live, event))}
        </Text>
      ) : null}
    </View>
  );
}

/** What `LiveTime` shows, in words: "08:15, 3 min late". */
export function describeTime({ planned, live, event }: CallTime): string {
  const time = formatTime(shownTime(live ?? planned, event));
  const delay = delayMinutes(planned, live, event);

  return delay === null ? time : `${time}, ${formatDelay(delay)}`;
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.s - spacing.xxs },
});
