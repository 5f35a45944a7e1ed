import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  SummaryCard,
  SummaryHeadline,
  Text,
  ThemeProvider,
  useToast,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';

export function SoundCard() {
  const { t } = useTranslation();
  const { role } = useAccount();
  const { alertPlayer } = useServices();
  const showToast = useToast();

  async function playTestSound(): Promise<void> {
    if (await alertPlayer.playOnce()) {
      showToast(t('alerts.sound.playing'));
    } else {
      showToast(t('alerts.sound.failed'), { tone: 'error' });
    }
  }

  return (
    <SummaryCard>
      <Column gap="lg">
        <Column gap="xs">
          <Text variant="overline" color="accent">
            {t('alerts.sound.heading')}
          </Text>
          <SummaryHeadline>{t(`alerts.sound.${role}`)}</SummaryHeadline>
          <Text color="onSummaryMuted">{t('alerts.sound.hint')}</Text>
        </Column>
        <ThemeProvider isDark>
          <Button
            icon={Volume2}
            label={t('alerts.sound.test')}
            onPress={playTestSound}
          />
        </ThemeProvider>
      </Column>
    </SummaryCard>
  );
}
