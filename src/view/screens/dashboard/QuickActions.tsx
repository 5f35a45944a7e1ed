import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  IconTile,
  Row,
  SPACING,
  Text,
  Touchable,
  useCardStyle,
  useTheme,
  type IconComponent,
  type Tone,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Store } from '../../../shared/api/schema.generated';
import { BusySheet } from './BusySheet';
import { PauseSheet } from './PauseSheet';
import { useStoreAction } from './useStoreAction';

const ICON_SIZE = 38;

interface QuickActionProps {
  icon: IconComponent;
  tone: Tone;
  label: string;
  isActive?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

function QuickAction({
  icon,
  tone,
  label,
  isActive = false,
  isLoading = false,
  onPress,
}: QuickActionProps) {
  const isOffline = useIsOffline();
  const { foreground } = useTheme().colors.tones[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isOffline}
      onPress={onPress}
      style={[
        useCardStyle(),
        styles.action,
        isActive && { borderColor: foreground },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={foreground} style={styles.spinner} />
      ) : (
        <IconTile
          icon={icon}
          tone={isOffline ? 'neutral' : tone}
          size={ICON_SIZE}
        />
      )}
      <Text
        variant="label"
        align="center"
        color={isOffline ? 'textTertiary' : 'textPrimary'}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function QuickActions({ store }: { store: Store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runningKey, runUpdate } = useStoreAction();
  const [openSheet, setOpenSheet] = useState<'pause' | 'busy'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <Row gap="sm" align="stretch">
      {store.paused ? (
        <QuickAction
          icon={Play}
          tone="success"
          label={t('dashboard.pause.resume')}
          isActive
          isLoading={runningKey === 'resume'}
          onPress={() =>
            runUpdate('resume', { paused: false }, t('dashboard.pause.ended'))
          }
        />
      ) : (
        <QuickAction
          icon={Pause}
          tone="danger"
          label={t('dashboard.pause.action')}
          onPress={() => setOpenSheet('pause')}
        />
      )}
      <QuickAction
        icon={Flame}
        tone="warning"
        label={t(store.busyMode ? 'dashboard.busy.on' : 'dashboard.busy.title')}
        isActive={store.busyMode}
        onPress={() => setOpenSheet('busy')}
      />
      <QuickAction
        icon={Plus}
        tone="info"
        label={t('dashboard.addProduct')}
        onPress={() => navigation.navigate('ProductForm')}
      />
      {openSheet === 'pause' && <PauseSheet onClose={closeSheet} />}
      {openSheet === 'busy' && <BusySheet store={store} onClose={closeSheet} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  spinner: { height: ICON_SIZE },
});
