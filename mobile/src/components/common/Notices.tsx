import type { Notice } from '@halto/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../theme/tokens';
import { Icon, Row, Text, Touchable } from '../ui';

function NoticeBox({ notice }: { notice: Notice }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  const headline = (
    <Row>
      <Icon source={TriangleAlert} size={16} color={colors.warning} />
      <Text variant="captionStrong" color="warning" style={styles.title}>
        {notice.title}
      </Text>
      {notice.text ? (
        <Icon source={isOpen ? ChevronUp : ChevronDown} size={16} color={colors.warning} />
      ) : null}
    </Row>
  );
  if (!notice.text) return <View style={styles.notice}>{headline}</View>;

  return (
    <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.notice}>
      {headline}
      {isOpen && (
        <Text variant="caption" color="text">
          {notice.text}
        </Text>
      )}
    </Touchable>
  );
}

/** Disruption notices, each once, with their text folded away. */
export function Notices({ notices }: { notices: readonly Notice[] }): ReactElement | null {
  const distinct = [...new Map(notices.map(notice => [notice.id, notice])).values()];
  if (distinct.length === 0) return null;

  return (
    <View style={styles.notices}>
      {distinct.map(notice => (
        <NoticeBox key={notice.id} notice={notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 6 },
  notice: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.s,
    backgroundColor: tones.warning.background,
    borderRadius: radii.m,
  },
  title: { flex: 1 },
});
