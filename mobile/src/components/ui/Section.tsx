import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void; 'aria-label'?: string };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Row>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} variant="link" style={styles.action} />}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: spacing.xs },
  title: { flex: 1 },
  action: { marginVertical: -11, marginRight: -spacing.s },
});
