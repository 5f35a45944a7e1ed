import { useSyncExternalStore } from 'react';
import { i18n } from '../shared/i18n';
import { createFormatters, type Formatters } from '../shared/utils/formatters';
import { useAccount } from './useAccount';

// Intl formatters are slow to construct, so all components share one set.
const formattersByKey = new Map<string, Formatters>();

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Returns formatters for the app's language and the store's timezone and currency. */
export function useFormatters(): Formatters {
  // useTranslation copies the i18n instance for each caller, which every list row would pay for twice.
  const language = useSyncExternalStore(
    subscribeToLanguage,
    () => i18n.language,
  );
  const { timezone, currency } = useAccount();
  const key = `${language} ${timezone} ${currency.code}`;
  const formatters =
    formattersByKey.get(key) ?? createFormatters(language, timezone, currency);
  formattersByKey.set(key, formatters);
  return formatters;
}
