import { Image, StyleSheet } from 'react-native';
import { IconTile, RADIUS, SIZE } from '../../design-system';
import { useServices } from '../../hooks/useServices';
import { getCategoryStyle } from './categoryStyles';

interface ProductThumbnailProps {
  product: { category: string; photoId?: string };
  size?: number;
}

/** The product's photo, over its category's icon, which shows until the photo loads or when there is none. */
export function ProductThumbnail({
  product: { category, photoId },
  size = SIZE.touchTarget,
}: ProductThumbnailProps) {
  const { apiUrl } = useServices().network;
  const { icon, tone } = getCategoryStyle(category);
  const photo = photoId && (
    <Image
      key={photoId}
      source={{ uri: `${apiUrl}/photos/${photoId}?size=thumbnail` }}
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: Math.min(RADIUS.tile, size / 3) },
      ]}
    />
  );
  return <IconTile icon={icon} tone={tone} size={size} overlay={photo} />;
}
