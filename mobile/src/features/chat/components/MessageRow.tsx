import { t } from '@halto/contract';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Icon, OptionalText, Row, Summary, Text } from '../../../components/ui';
import { sizes } from '../../../theme/tokens';
import { daysBetween, dotted, formatDay, formatTime } from '../../../utils';
import { useStyles } from '../screens/ChatScreen.styles';
import type { ThreadItem, Unsent } from '../utils/thread';

export interface UnsentActions {
  onRetry: () => void;
  onDiscard: (message: Unsent) => void;
}

interface MessageRowProps extends UnsentActions {
  item: ThreadItem;
  previous: ThreadItem | undefined;
  isLast: boolean;
}

function describeState(item: ThreadItem): string {
  if ('failure' in item)
    return item.failure
      ? t('chat.message.notSent', { reason: item.failure })
      : t('chat.message.sending');
  return dotted(
    formatTime(item.sentAt),
    item.sender === 'user' && item.delivered && t('chat.message.delivered'),
  );
}

function newDay(item: ThreadItem, previous: ThreadItem | undefined): string | null {
  if (!('sentAt' in item)) return null;

  const isSameDay =
    previous && 'sentAt' in previous && daysBetween(previous.sentAt, item.sentAt) === 0;
  return isSameDay ? null : formatDay(item.sentAt);
}

export const MessageRow = memo(function MessageRow({
  item,
  previous,
  isLast,
  onRetry,
  onDiscard,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const isOwn = item.sender === 'user';
  const hasFailed = 'failure' in item && item.failure !== null;
  const state = describeState(item);
  const day = newDay(item, previous);

  return (
    <View style={[styles.message, isLast && styles.lastMessage]}>
      <OptionalText variant="captionStrong" centred style={styles.day}>
        {day}
      </OptionalText>
      <Summary
        standalone
        sentence={t(`chat.message.from.${item.sender}`, { body: item.body, state })}
        style={[styles.side, isOwn && styles.ownSide]}
      >
        <View style={[styles.bubble, isOwn && styles.ownBubble, hasFailed && styles.failedBubble]}>
          <Text variant="bodyLarge" color={isOwn && !hasFailed ? 'onFill' : 'text'} selectable>
            {item.body}
          </Text>
        </View>
        <Row gap="xs">
          <Text variant="caption" color={hasFailed ? 'danger' : undefined} style={styles.state}>
            {state}
          </Text>
          {isOwn && 'delivered' in item && item.delivered && (
            <Icon source={Check} size={sizes.smallIcon} />
          )}
        </Row>
      </Summary>
      {hasFailed && (
        <Row gap="xxs" style={styles.failedActions}>
          <Button
            label={t('chat.message.discard')}
            variant="dangerLink"
            onPress={() => onDiscard(item)}
          />
          <Button label={t('chat.message.sendAgain')} variant="link" onPress={onRetry} />
        </Row>
      )}
    </View>
  );
});
