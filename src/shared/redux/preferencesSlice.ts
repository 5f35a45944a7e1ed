import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { i18n } from '../i18n';
import { resolveLocale, type LanguagePreference } from '../i18n/locale';
import type { PreferenceStorage } from '../services/PreferenceStorage';
import type { AppThunk } from './store';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: LanguagePreference;
  /** Unset until the user chooses; useIsKeepAwakeEnabled has the default. */
  keepAwake?: boolean;
  hasSeenAlertSettings?: boolean;
}

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  language: 'system',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
  selectors: { selectPreferences: state => state },
});

export const { selectPreferences } = preferencesSlice.selectors;

export function loadPreferences(storage: PreferenceStorage): Preferences {
  return {
    ...DEFAULT_PREFERENCES,
    ...JSON.parse(storage.getValue(STORAGE_KEY) ?? '{}'),
  };
}

/** Takes effect synchronously, because every language is bundled. */
export function applyLanguage(): AppThunk {
  return (_dispatch, getState, { services }) => {
    const { language } = getState().preferences;
    i18n.changeLanguage(resolveLocale(language, services.getDeviceLocale()));
  };
}

export function savePreferences(changes: Partial<Preferences>): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(preferencesSlice.actions.preferencesChanged(changes));
    services.preferences.setValue(
      STORAGE_KEY,
      JSON.stringify(getState().preferences),
    );
  };
}
