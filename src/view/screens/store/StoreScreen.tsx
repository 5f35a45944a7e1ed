import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconTile,
  ListCard,
  ListRow,
  SPACING,
  useToast,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useGetDashboardQuery } from '../../../shared/redux/dashboardApi';
import { useGetHoursQuery } from '../../../shared/redux/storeApi';
import type { TabScreenProps } from '../../../shared/routes';
import { ActionButton } from '../../elements/ActionButton';
import { FormErrorBanner } from '../../elements/FormErrorBanner';
import { QueryContent } from '../../elements/QueryContent';
import { Screen } from '../../elements/Screen';
import { FormContent } from '../../elements/ScrollContent';
import { StoreStatusBadge } from '../../elements/StoreStatusBadge';
import { formatStatusDuration } from '../../elements/storeText';
import { TabLeaveGuard } from '../../elements/TabLeaveGuard';
import { IntakeSection } from './IntakeSection';
import { PreparationSection } from './PreparationSection';
import { getSavedSettings } from './settingsForm';
import { SpecialDatesSection } from './SpecialDatesSection';
import { useRowScroll } from './useRowScroll';
import { useSettingsForm } from './useSettingsForm';
import { WeeklyHoursSection } from './WeeklyHoursSection';

function useStoreQuery() {
  const dashboardQuery = useGetDashboardQuery();
  const hoursQuery = useGetHoursQuery();
  const store = dashboardQuery.data?.store;
  return {
    data: store &&
      hoursQuery.data && {
        store,
        saved: getSavedSettings(store, hoursQuery.data),
      },
    error: dashboardQuery.error ?? hoursQuery.error,
    isFetching: dashboardQuery.isFetching || hoursQuery.isFetching,
    refetch: () =>
      Promise.all([dashboardQuery.refetch(), hoursQuery.refetch()]),
  };
}

export function StoreScreen({ navigation }: TabScreenProps<'Store'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const query = useStoreQuery();
  const form = useSettingsForm(query.data?.saved);
  const { scrollRef, contentRef, getRowRef, scrollToRow } = useRowScroll();

  async function submitForm(): Promise<void> {
    const invalidRow = await form.saveChanges();
    if (invalidRow) {
      scrollToRow(invalidRow);
    } else {
      showToast(t('store.saved'));
      navigation.navigate('Dashboard');
    }
  }

  return (
    <Screen
      title={t('store.title')}
      subtitle={query.data && formatStatusDuration(query.data.store)}
      actions={query.data && <StoreStatusBadge store={query.data.store} />}
      footer={
        form.hasChanges && (
          <>
            <FormErrorBanner message={form.errors.root} />
            <ActionButton
              size="lg"
              label={t('common.save')}
              isLoading={form.isSaving}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      <FormContent ref={scrollRef}>
        <QueryContent query={query} skeleton={['rows', 'rows']}>
          {({ store, saved }) => {
            const sectionProps = {
              settings: { ...saved, ...form.changes },
              errors: form.errors,
              today: store.localTimes.today,
              isDisabled: isOffline || form.isSaving,
              onChange: form.changeSettings,
              getRowRef,
            };
            return (
              <View ref={contentRef} style={styles.sections}>
                <IntakeSection {...sectionProps} />
                <WeeklyHoursSection {...sectionProps} />
                <SpecialDatesSection {...sectionProps} />
                <PreparationSection {...sectionProps} />
                <ListCard>
                  <ListRow
                    leading={<IconTile icon={Zap} size={40} />}
                    title={t('store.automation')}
                    subtitle={t('store.automationHint')}
                    onPress={() => navigation.navigate('Automation')}
                  />
                </ListCard>
              </View>
            );
          }}
        </QueryContent>
      </FormContent>
      {form.hasChanges && <TabLeaveGuard onDiscard={form.discardChanges} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.md } });
