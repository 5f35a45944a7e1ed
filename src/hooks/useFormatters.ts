import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../shared/utils/formatters';
import { useAccount } from './useAccount';

// Intl formatters are slow to construct, so all components share one set.
const formattersByKey = new Map<string, Formatters>();

/** Returns formatters for the app's language and the store's timezone and currency. */
export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  const { timezone, currency } = useAccount();
  const key = `${language} ${timezone} ${currency.code}`;
  const formatters =
    formattersByKey.get(key) ?? createFormatters(language, timezone, currency);
  formattersByKey.set(key, formatters);
  return formatters;
}
