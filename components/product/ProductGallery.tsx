import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { ProductRow } from '@/domain/wire/catalogue';
import { ProductPicture } from './ProductPicture';

interface Props {
  product: ProductRow;
  height: number;
}

export function ProductGallery({ product: { id, imageUrls }, height }: Props) {
  const [shown, setShown] = useState(0);
  return (
    <View style={styles.gallery}>
      <ProductPicture
        productId={id}
        url={imageUrls[shown]}
        size={imageUrls.length > 0 ? height : height / 2}
        style={styles.main}
      />
      {imageUrls.length > 1 && (
        <View role="radiogroup" style={styles.thumbnails}>
          {imageUrls.map((url, index) => (
            <Tappable
              key={index}
              role="radio"
              aria-checked={index === shown}
              label={t('product.picture', { number: index + 1, count: imageUrls.length })}
              onPress={() => setShown(index)}
              style={[styles.thumbnail, index === shown && styles.shown]}
            >
              <ProductPicture productId={id} url={url} size={52} />
            </Tappable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: spacing.sm },
  main: { width: '100%' },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { borderWidth: 2, borderColor: colors.card, borderRadius: radius.control + 2 },
  shown: { borderColor: colors.primary },
});
