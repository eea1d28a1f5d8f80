import { useRef, type ReactElement, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';

const ROOM_FOR_ERROR = 48;

interface FormScrollProps extends Pick<ViewProps, 'style' | 'children'> {
  scrollRef?: RefObject<ScrollView | null>;
}

/** Scrolls the focused field into view when the keyboard takes room. Android does so by itself. */
export function FormScroll({ scrollRef, ...rest }: FormScrollProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownRef;
  const content = useRef<View>(null);
  const lastHeight = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (!hasShrunk || !content.current) return;

    // A field in the header or the footer cannot be measured here, and needs no scrolling.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + ROOM_FOR_ERROR - layout.height;
        if (y > 0) scroller.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === 'ios' ? revealField : undefined}
    >
      <View ref={content} {...rest} />
    </ScrollView>
  );
}
