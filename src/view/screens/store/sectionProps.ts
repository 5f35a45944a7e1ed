import type { Ref } from 'react';
import type { View } from 'react-native';
import type { Settings, SettingsChanges } from './settingsForm';
import type { RowErrors } from './useSettingsForm';

/** The props of each section of the settings form. */
export interface SectionProps {
  settings: Settings;
  errors: RowErrors;
  today: string;
  isDisabled: boolean;
  onChange: (changes: SettingsChanges) => void;
  getRowRef: (row: string) => Ref<View>;
}
