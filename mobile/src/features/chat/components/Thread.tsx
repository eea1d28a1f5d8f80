import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useStyles } from '../screens/ChatScreen.styles';
import type { ThreadItem } from '../utils/thread';
import { MessageRow, type UnsentActions } from './MessageRow';

const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface ThreadProps extends UnsentActions {
  items: ThreadItem[];
  onLoadEarlier: () => void;
}

export function Thread({ items, onLoadEarlier, onRetry, onDiscard }: ThreadProps): ReactElement {
  const styles = useStyles();
  const list = useRef<FlashListRef<ThreadItem>>(null);

  // A rider who has scrolled up stays there when a reply comes, but not when they write.
  const justWritten = items.filter(item => 'failure' in item).at(-1)?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <MessageRow
          item={item}
          previous={items[index - 1]}
          isLast={index === items.length - 1}
          onRetry={onRetry}
          onDiscard={onDiscard}
        />
      )}
      maintainVisibleContentPosition={FOLLOW_THE_END}
      onStartReached={onLoadEarlier}
      onStartReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={styles.thread}
    />
  );
}
