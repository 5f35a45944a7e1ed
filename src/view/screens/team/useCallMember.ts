import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../../../design-system';
import type { TeamMember } from '../../../shared/api/schema.generated';

/** Drops the punctuation, and the optional trunk prefix of a number such as +44 (0)20 7946 0018. */
export function getDialUrl(phone: string): string {
  const number = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

/** Returns a function that opens the dialler, or shows the number on a device without one. */
export function useCallMember({ phone }: TeamMember): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => {
    Linking.openURL(getDialUrl(phone)).catch(() =>
      showToast(t('team.callFailed', { phone }), { tone: 'error' }),
    );
  };
}
