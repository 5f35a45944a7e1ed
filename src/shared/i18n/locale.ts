export const LANGUAGES = ['en', 'es'] as const;
export const FALLBACK_LANGUAGE = 'en';

export type LanguagePreference = 'system' | (typeof LANGUAGES)[number];

/** Returns the locale for texts and formats. It keeps the device's region only if the device has the same language. */
export function resolveLocale(
  preference: LanguagePreference,
  deviceLocale: string,
): string {
  const [deviceLanguage] = deviceLocale.split('-');
  const language =
    preference === 'system'
      ? (LANGUAGES.find(code => code === deviceLanguage) ?? FALLBACK_LANGUAGE)
      : preference;
  return language === deviceLanguage ? deviceLocale : language;
}
