import { t, type LegalPage } from '@halto/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenPage } from '../../hooks/useOpenPage';
import { useRegion } from '../../store';
import { sizes, spacing } from '../../theme/tokens';
import { Icon, Row, Text, Touchable } from '../ui';

interface LegalLink {
  title: string;
  open: () => void;
}

/** Those of the pages that the region's publisher has. */
export function useLegalLinks(pages: readonly LegalPage[]): LegalLink[] {
  const links = useRegion()?.links;
  const openPage = useOpenPage();

  return pages.flatMap(page => {
    const url = links?.[page];
    return url ? { title: t(`account.legal.${page}`), open: () => openPage(url) } : [];
  });
}

/** The pages that apply wherever a rider opens an account or agrees to pay. */
export function LegalLinks(): ReactElement | null {
  const links = useLegalLinks(['terms', 'privacy']);
  if (links.length === 0) return null;

  return (
    <Row wrap style={styles.links}>
      {links.map(({ title, open }) => (
        <Touchable key={title} role="link" onPress={open} style={styles.link}>
          <Text variant="captionStrong" color="primary" style={styles.title}>
            {title}
          </Text>
          <Icon source={ExternalLink} size={sizes.smallIcon} color="primary" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0, columnGap: spacing.l },
  link: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
