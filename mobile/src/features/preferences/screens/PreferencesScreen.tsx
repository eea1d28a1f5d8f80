import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation';
import { usePreferences } from '../../../store';
import { PreferencesScreenView } from './PreferencesScreen.view';

export function PreferencesScreen({ navigation }: ScreenProps<'Preferences'>): ReactElement {
  const preferences = usePreferences();

  return (
    <PreferencesScreenView
      preferences={preferences}
      onChange={change => usePreferences.setState(change)}
      onBack={navigation.goBack}
    />
  );
}
