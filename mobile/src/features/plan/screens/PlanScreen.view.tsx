import { t } from '@halto/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, Text } from '../../../components/ui';
import { APP_NAME } from '../../../language';
import { HeroArt } from '../components/form/HeroArt';
import { useStyles } from './PlanScreen.styles';

interface PlanScreenViewProps {
  form: ReactNode;
  children: ReactNode;
}

export function PlanScreenView({ form, children }: PlanScreenViewProps): ReactElement {
  const styles = useStyles();
  const hero = (
    <>
      <View style={styles.hero}>
        <HeroArt />
        <View style={styles.greeting}>
          <Text variant="strong" color="onHero">
            {APP_NAME}
          </Text>
          <Text variant="display" color="white" role="heading">
            {t('plan.form.title')}
          </Text>
        </View>
      </View>
      <View style={styles.formCard}>{form}</View>
    </>
  );

  return <Screen hero={hero}>{children}</Screen>;
}
