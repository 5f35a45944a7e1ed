/**
 * Hermes reads ICU's default locale on Android and NSLocale.currentLocale on iOS.
 * iOS reports only a language that Info.plist lists in CFBundleLocalizations.
 */
export function getDeviceLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}
