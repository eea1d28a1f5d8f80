import type { ReactElement } from 'react';
import { usePreferences } from '../../../store';
import { PreferencesScreenView } from './PreferencesScreen.view';

export function PreferencesScreen(): ReactElement {
  const preferences = usePreferences();

  return (
    <PreferencesScreenView
      preferences={preferences}
      onChange={change => usePreferences.setState(change)}
    />
  );
}
