import BellOff from 'lucide-react-native/icons/bell-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  Row,
  SPACING,
  type IconComponent,
} from '../../../design-system';
import { useRunAction } from '../../../hooks/useRunAction';
import {
  useGetAutomationQuery,
  useUpdateAutomationMutation,
} from '../../../shared/redux/automationApi';
import { useUpdateStoreMutation } from '../../../shared/redux/storeApi';
import { ActionButton } from '../../elements/ActionButton';

/** Explains an automatic pause, or offers that setting after a missed order. */
export function UnattendedNotice() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { data: automation } = useGetAutomationQuery();
  const [updateAutomation] = useUpdateAutomationMutation();
  const [updateStore, { isLoading: isResuming }] = useUpdateStoreMutation();
  const [isOfferDismissed, setIsOfferDismissed] = useState(false);
  const resumeStore = () =>
    runAction(
      () => updateStore({ paused: false }).unwrap(),
      t('picking.unattended.resumed'),
    );
  const enableAutoPause = () =>
    runAction(
      () => updateAutomation({ autoPause: true }).unwrap(),
      t('picking.unattended.enabled'),
    );

  if (automation?.autoPausedUntil) {
    return (
      <NoticeCard
        icon={CirclePause}
        title={t('picking.unattended.pausedTitle')}
        message={t('picking.unattended.pausedMessage')}
      >
        <ActionButton
          label={t('picking.unattended.resume')}
          isLoading={isResuming}
          onPress={resumeStore}
          style={styles.button}
        />
      </NoticeCard>
    );
  }
  if (
    !automation?.missedTodayCount ||
    automation.autoPause ||
    isOfferDismissed
  ) {
    return null;
  }
  return (
    <NoticeCard
      icon={BellOff}
      title={t('picking.unattended.offerTitle', {
        count: automation.missedTodayCount,
      })}
      message={t('picking.unattended.offerMessage')}
    >
      <Button
        variant="secondary"
        label={t('picking.unattended.dismiss')}
        onPress={() => setIsOfferDismissed(true)}
        style={styles.button}
      />
      <ActionButton
        label={t('picking.unattended.enable')}
        onPress={enableAutoPause}
        style={styles.button}
      />
    </NoticeCard>
  );
}

function NoticeCard({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<{ icon: IconComponent; title: string; message: string }>) {
  return (
    <Card testID="unattended-notice" style={styles.card}>
      <ListRow
        leading={<IconTile icon={icon} tone="warning" />}
        title={title}
        subtitle={message}
      />
      <Row gap="sm" align="stretch">
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  button: { flex: 1 },
});
