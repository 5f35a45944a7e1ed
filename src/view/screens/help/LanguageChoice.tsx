import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../design-system';
import { LANGUAGES } from '../../../shared/i18n/locale';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  applyLanguage,
  savePreferences,
  selectPreferences,
} from '../../../shared/redux/preferencesSlice';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageChoice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useAppSelector(selectPreferences);
  return (
    <SegmentedControl
      options={CHOICES.map(value => ({
        value,
        label: t(`help.languages.${value}`),
      }))}
      value={language}
      onChange={value => {
        dispatch(savePreferences({ language: value }));
        dispatch(applyLanguage());
      }}
    />
  );
}
