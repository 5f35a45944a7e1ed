import { Image, StyleSheet } from 'react-native';
import { IconTile } from '../../design-system';
import { useServices } from '../../hooks/useServices';
import { getCategoryStyle } from './categoryStyles';

interface ProductThumbnailProps {
  product: { category: string; photoId?: string };
  size?: number;
}

/** The product's photo, over its category's icon, which shows until the photo loads or when there is none. */
export function ProductThumbnail({
  product: { category, photoId },
  size,
}: ProductThumbnailProps) {
  const { apiUrl } = useServices().network;
  const { icon, tone } = getCategoryStyle(category);
  const photo = photoId && (
    <Image
      key={photoId}
      source={{ uri: `${apiUrl}/photos/${photoId}?size=thumbnail` }}
      style={StyleSheet.absoluteFill}
    />
  );
  return <IconTile icon={icon} tone={tone} size={size} overlay={photo} />;
}
