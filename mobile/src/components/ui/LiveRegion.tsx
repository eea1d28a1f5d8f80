import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';
import { useIsVisible } from '../../hooks/useIsVisible';

/** Has screen readers say `news` when it appears or changes. iOS has no live regions of its own. */
export function LiveRegion({ news, ...rest }: ViewProps & { news: string }): ReactElement {
  const isVisible = useIsVisible();
  const announce = useEffectEvent((words: string) => {
    if (Platform.OS === 'ios' && isVisible)
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  });

  useEffect(() => announce(news), [news]);

  return <View accessible aria-live="polite" {...rest} />;
}
