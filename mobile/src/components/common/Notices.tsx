import { t, type Notice } from '@halto/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenPage } from '../../hooks/useOpenPage';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { toneOfNotice } from '../../utils';
import { Button, Icon, Row, Text, Touchable } from '../ui';

/** Each severity has its own shape, so that colour never tells them apart alone. */
const ICONS = { info: Info, warning: TriangleAlert, severe: OctagonAlert };

function NoticeLink({ url }: { url: string }): ReactElement {
  const openPage = useOpenPage();

  return (
    <Button
      variant="link"
      icon={ExternalLink}
      label={t('common.notice.readMore')}
      onPress={() => openPage(url)}
      style={styles.link}
    />
  );
}

function NoticeBox({ notice }: { notice: Notice }): ReactElement {
  const { tones } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { title, text, url, severity = 'warning' } = notice;
  const { text: color, background } = tones[toneOfNotice(notice)];
  const hasMore = Boolean(text ?? url);

  const headline = (
    <Row>
      <Icon source={ICONS[severity]} size={16} color={color} />
      <View style={styles.title}>
        {severity === 'severe' && (
          <Text variant="caption" style={{ color }}>
            {t('common.notice.severe')}
          </Text>
        )}
        <Text variant="captionStrong" style={{ color }}>
          {title}
        </Text>
      </View>
      {hasMore && <Icon source={isOpen ? ChevronUp : ChevronDown} size={16} color={color} />}
    </Row>
  );

  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      {hasMore ? (
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.words}>
          {headline}
          {isOpen && text ? (
            <Text variant="caption" color="text">
              {text}
            </Text>
          ) : null}
        </Touchable>
      ) : (
        <View style={styles.words}>{headline}</View>
      )}
      {isOpen && url ? <NoticeLink url={url} /> : null}
    </View>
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
  notice: { borderRadius: radii.m, overflow: 'hidden' },
  words: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.s,
  },
  title: { flex: 1 },
  link: { alignSelf: 'flex-start' },
});
