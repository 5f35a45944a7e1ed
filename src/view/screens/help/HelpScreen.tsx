import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../../config';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { ScreenProps } from '../../../shared/routes';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { AccountCard } from './AccountCard';
import { LanguageChoice } from './LanguageChoice';
import { SignOutButton } from './SignOutButton';
import { ThemeChoice } from './ThemeChoice';

const ACCOUNT_LINKS = [
  { route: 'Support', icon: LifeBuoy, tone: 'info' },
  { route: 'AlertSettings', icon: Bell, tone: 'warning' },
  { route: 'ChangePassword', icon: KeyRound, tone: 'violet' },
] as const;

const LEGAL_LINKS = [
  { route: 'Terms', icon: FileText, tone: 'neutral' },
  { route: 'Privacy', icon: ShieldCheck, tone: 'neutral' },
] as const;

type Link = (typeof ACCOUNT_LINKS | typeof LEGAL_LINKS)[number];

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const { storeName } = useAccount();
  const renderLink = ({ route, icon, tone }: Link) => (
    <ListRow
      key={route}
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`help.links.${route}.title`)}
      subtitle={t(`help.links.${route}.hint`)}
      onPress={() => navigation.navigate(route)}
    />
  );
  return (
    <Screen
      title={t('common.help')}
      subtitle={storeName}
      onBack={navigation.goBack}
    >
      <ScrollContent>
        <AccountCard />
        <ListCard>{ACCOUNT_LINKS.map(renderLink)}</ListCard>
        <SectionHeader title={t('help.appearance')} />
        <ThemeChoice />
        <SectionHeader title={t('help.language')} />
        <LanguageChoice />
        <SectionHeader title={t('help.about')} />
        <ListCard>{LEGAL_LINKS.map(renderLink)}</ListCard>
        <SignOutButton />
        <Text variant="caption" color="textTertiary" align="center">
          {t('help.version', { version: APP_VERSION })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
