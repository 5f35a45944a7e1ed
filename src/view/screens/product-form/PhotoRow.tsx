import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  IconTile,
  ListCard,
  ListRow,
  RADIUS,
  Sheet,
  SPACING,
  useLayout,
  useToast,
} from '../../../design-system';
import { useServices } from '../../../hooks/useServices';
import type { Product } from '../../../shared/api/schema.generated';
import type { ImageSource } from '../../../shared/services/ImagePicker';
import { ProductThumbnail } from '../../elements/ProductThumbnail';
import type { PhotoChange } from './productFormValues';

const PREVIEW_SIZE = 72;

interface PhotoRowProps {
  product?: Product;
  change: PhotoChange;
  onChange: (change: PhotoChange) => void;
}

function PhotoPreview({ product, change }: Omit<PhotoRowProps, 'onChange'>) {
  if (change) {
    return (
      <Image source={{ uri: change.uri }} style={styles.preview} aria-hidden />
    );
  }
  return product?.photoId && change === undefined ? (
    <ProductThumbnail product={product} size={PREVIEW_SIZE} />
  ) : (
    <IconTile icon={Camera} size={PREVIEW_SIZE} />
  );
}

/** Chooses or removes the photo. Nothing is uploaded until the form is saved. */
export function PhotoRow({ product, change, onChange }: PhotoRowProps) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const { hasLargeText } = useLayout();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = change === undefined ? !!product?.photoId : change !== null;
  const preview = <PhotoPreview product={product} change={change} />;

  async function pickImage(source: ImageSource): Promise<void> {
    setIsSheetOpen(false);
    const result = await imagePicker.pickImage(source);
    if (result.status === 'picked') {
      onChange(result.image);
    } else if (result.status !== 'cancelled') {
      showToast(t(`inventory.photo.${result.status}`), { tone: 'error' });
    }
  }

  function removePhoto(): void {
    setIsSheetOpen(false);
    onChange(product?.photoId ? null : undefined);
  }

  return (
    <>
      {/* With large text, ListRow omits its leading element. */}
      {hasLargeText && hasPhoto && (
        <View style={styles.largeTextPreview}>{preview}</View>
      )}
      <ListRow
        title={t(hasPhoto ? 'inventory.photo.change' : 'inventory.photo.add')}
        subtitle={t('inventory.photo.hint')}
        leading={preview}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('inventory.photo.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            <ListRow
              title={t('inventory.photo.camera')}
              leading={<IconTile icon={Camera} />}
              onPress={() => pickImage('camera')}
            />
            <ListRow
              title={t('inventory.photo.library')}
              leading={<IconTile icon={Images} />}
              onPress={() => pickImage('library')}
            />
            {hasPhoto && (
              <ListRow
                title={t('inventory.photo.remove')}
                titleColor="danger"
                leading={<IconTile icon={Trash} tone="danger" />}
                trailing={null}
                onPress={removePhoto}
              />
            )}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  largeTextPreview: { alignSelf: 'flex-start', paddingTop: SPACING.md },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: RADIUS.tile,
  },
});
