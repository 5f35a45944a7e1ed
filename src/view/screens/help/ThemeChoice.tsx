import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  savePreferences,
  selectPreferences,
} from '../../../shared/redux/preferencesSlice';

const THEMES = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function ThemeChoice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { theme } = useAppSelector(selectPreferences);
  return (
    <SegmentedControl
      options={THEMES.map(option => ({
        ...option,
        label: t(`help.themes.${option.value}`),
      }))}
      value={theme}
      onChange={value => dispatch(savePreferences({ theme: value }))}
    />
  );
}
