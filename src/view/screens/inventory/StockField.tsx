import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import {
  FONT_FAMILY,
  RADIUS,
  SIZE,
  SPACING,
  useTheme,
} from '../../../design-system';
import type { Product } from '../../../shared/api/schema.generated';
import type { ProductActions } from './useProductActions';

const MIN_WIDTH = 52;
const DIGIT_WIDTH = 10;
const MAX_FONT_SCALE = 2;

interface StockFieldProps {
  product: Product;
  isDisabled: boolean;
  onSave: ProductActions['saveStockCount'];
}

/** Shows the live count, and saves a typed one when the field loses focus. */
export function StockField({ product, isDisabled, onSave }: StockFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [draft, setDraft] = useRecyclingState<{
    text: string;
    original: Product;
  } | null>(null, [product.id]);
  const [isSaving, setIsSaving] = useRecyclingState(false, [product.id]);
  const inputRef = useRef<TextInput>(null);
  const text = draft?.text ?? String(product.stockCount);
  const width = Math.max(
    MIN_WIDTH,
    text.length * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) +
      SPACING.lg,
  );

  // When the row is recycled, further keys must not edit the product that took it over.
  useEffect(() => {
    inputRef.current?.blur();
  }, [product.id]);

  async function saveDraft(): Promise<void> {
    if (draft && draft.text !== '') {
      setIsSaving(true);
      await onSave(draft.original, draft.text);
      setIsSaving(false);
    }
    setDraft(null);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('inventory.row.stock', { name: product.name })}
      aria-busy={isSaving}
      value={text}
      readOnly={isDisabled || isSaving}
      onFocus={() =>
        !isDisabled && !isSaving && setDraft({ text, original: product })
      }
      onChangeText={newText =>
        setDraft({ text: newText, original: draft?.original ?? product })
      }
      onBlur={() => !isSaving && saveDraft()}
      inputMode="numeric"
      autoComplete="off"
      enterKeyHint="done"
      selectTextOnFocus
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        {
          width,
          color:
            isDisabled || isSaving ? colors.textTertiary : colors.textPrimary,
          backgroundColor: colors.inset,
          borderColor: draft ? colors.link : colors.border,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZE.touchTarget,
    maxWidth: '40%',
    padding: 0,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    textAlign: 'center',
    fontFamily: FONT_FAMILY.bold,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
