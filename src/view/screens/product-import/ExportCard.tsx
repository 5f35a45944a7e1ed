import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconTile, ListCard, ListRow, useTheme } from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRunAction } from '../../../hooks/useRunAction';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { shareCsvFile } from '../../../shared/redux/shareCsvFile';

export function ExportCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const isOffline = useIsOffline();
  const [isExporting, setIsExporting] = useState(false);

  function exportProducts(): Promise<void> {
    setIsExporting(true);
    return dispatch(
      shareCsvFile(t('catalog.export.fileName'), { url: '/products/export' }),
    ).finally(() => setIsExporting(false));
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Share} />}
        title={t('catalog.export.action')}
        subtitle={t('catalog.export.message')}
        trailing={
          isExporting ? <ActivityIndicator color={colors.link} /> : undefined
        }
        isDisabled={isOffline || isExporting}
        onPress={() => runAction(exportProducts)}
      />
    </ListCard>
  );
}
