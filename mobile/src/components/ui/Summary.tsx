import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

interface SummaryProps extends ViewProps {
  /** It should hold the first visible words, so that voice control can find the row. */
  sentence: string;
  /** Set outside a `Touchable`, which would otherwise be what takes the focus. */
  standalone?: boolean;
}

/** Badges, figures and short words that a screen reader gets as one sentence. */
export function Summary({ sentence, standalone, ...rest }: SummaryProps): ReactElement {
  return (
    <View
      {...rest}
      // Fabric drops a view that has only a role and a label, and the sentence with it.
      collapsable={false}
      accessible={standalone}
      role={standalone ? 'group' : 'img'}
      aria-label={sentence}
    />
  );
}

/** A summary that leads somewhere only at times, and otherwise takes the focus itself. */
export function TappableSummary({
  tap,
  ...summary
}: SummaryProps & { tap: TouchableProps | undefined }): ReactElement {
  const content = <Summary {...summary} standalone={!tap} />;
  return tap ? <Touchable {...tap}>{content}</Touchable> : content;
}
