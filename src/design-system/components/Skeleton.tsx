import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useTheme } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens';
import { Card, ListCard } from './Card';
import { Pulse } from './Pulse';
import { Column, Row } from './Stack';

type SkeletonShape = 'summary' | 'card' | 'rows' | 'field' | 'fields';

function Block({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}) {
  return (
    <View
      style={[
        styles.block,
        { width, height, backgroundColor: useTheme().colors.border },
      ]}
    />
  );
}

function SkeletonRow() {
  return (
    <Row gap="md" style={styles.row}>
      <Block width={SIZE.touchTarget} height={SIZE.touchTarget} />
      <Column gap="sm" fill>
        <Block width="60%" height={14} />
        <Block width="35%" height={10} />
      </Column>
    </Row>
  );
}

function FieldsCard({ fieldCount }: { fieldCount: number }) {
  return (
    <Card style={styles.fields}>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} gap="sm">
          <Block width="30%" height={14} />
          <Block height={SIZE.button} />
        </Column>
      ))}
    </Card>
  );
}

const SHAPES: Record<SkeletonShape, () => ReactElement> = {
  summary: () => (
    <Card style={styles.summary}>
      <Block width="35%" height={12} />
      <Block width="60%" height={32} />
      <Block height={34} />
    </Card>
  ),
  card: () => (
    <Card>
      <SkeletonRow />
      <Block height={SIZE.button} />
    </Card>
  ),
  rows: () => (
    <ListCard>
      {[0, 1, 2, 3].map(index => (
        <SkeletonRow key={index} />
      ))}
    </ListCard>
  ),
  field: () => <FieldsCard fieldCount={1} />,
  fields: () => <FieldsCard fieldCount={3} />,
};

// The start of a request re-renders its screen, just after the skeleton has mounted.
const Shape = memo(function ShapeView({ shape }: { shape: SkeletonShape }) {
  return SHAPES[shape]();
});

/** Stands in for loading content, with one shape for each of its parts. */
export function Skeleton({ shapes }: { shapes: readonly SkeletonShape[] }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Pulse style={styles.shapes}>
        {shapes.map((shape, index) => (
          <Shape key={index} shape={shape} />
        ))}
      </Pulse>
    </View>
  );
}

const styles = StyleSheet.create({
  shapes: { gap: SPACING.md },
  summary: { gap: SPACING.md, borderRadius: RADIUS.summary },
  fields: { gap: SPACING.lg },
  block: { borderRadius: RADIUS.control },
  row: { paddingVertical: SPACING.md },
});
