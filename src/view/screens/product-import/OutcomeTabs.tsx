import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../design-system';
import type { ImportPreview } from '../../../shared/api/schema.generated';
import { RowExcerpt } from './RowExcerpt';

const OUTCOMES = ['added', 'changed', 'recounted', 'skipped'] as const;

/** The first rows of each outcome that the preview has. */
export function OutcomeTabs({
  preview: { id, version, counts },
}: {
  preview: ImportPreview;
}) {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<(typeof OUTCOMES)[number]>();
  const outcomes = OUTCOMES.filter(candidate => counts[candidate] > 0);
  if (outcomes.length === 0) {
    return null;
  }
  const outcome = selected && counts[selected] > 0 ? selected : outcomes[0];
  return (
    <>
      {outcomes.length > 1 && (
        <SegmentedControl
          options={outcomes.map(value => ({
            value,
            label: t(`catalog.outcomes.${value}`),
          }))}
          value={outcome}
          onChange={setSelected}
        />
      )}
      <RowExcerpt
        importId={id}
        version={version}
        outcome={outcome}
        rowCount={counts[outcome]}
      />
    </>
  );
}
