import { useTranslation } from 'react-i18next';
import { Card, SectionHeader, SelectField } from '../../../design-system';
import type { SectionProps } from './sectionProps';

const MINUTE_CHOICES = [5, 10, 15, 20, 25, 30, 40, 45, 60, 90, 120, 180, 240];

export function PreparationSection({
  settings: { preparationMinutes },
  isDisabled,
  onChange,
}: SectionProps) {
  const { t } = useTranslation();
  const options = [...new Set([...MINUTE_CHOICES, preparationMinutes])]
    .sort((a, b) => a - b)
    .map(minutes => ({
      value: String(minutes),
      label: t('store.minutes', { minutes }),
    }));
  return (
    <>
      <SectionHeader title={t('store.preparation.title')} />
      <Card>
        <SelectField
          label={t('store.preparation.usualTime')}
          hint={t('store.preparation.hint')}
          options={options}
          value={String(preparationMinutes)}
          isDisabled={isDisabled}
          onChange={minutes =>
            onChange({ preparationMinutes: Number(minutes) })
          }
        />
      </Card>
    </>
  );
}
