import { weakMapMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box, Picture } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { colors, radius } from '@/constants/theme';
import { unavailableReason } from '@/domain/availability';
import { useAppSelector } from '@/hooks/useStore';
import { absoluteUrl } from '@/services/api/address';
import { selectProduct } from '@/store/catalogue';
import { selectOffline } from '@/store/connection';

interface Props {
  productId: string;
  /** The frame is this size before the picture arrives, so lists never jump. */
  size?: number;
  /** By default, the product's first picture. */
  url?: string;
  style?: StyleProp<ViewStyle>;
}

const square = weakMapMemoize((size: number) => ({ width: size, height: size }));

export function ProductPicture({ productId, size = 44, url: chosen, style }: Props) {
  const product = useAppSelector((state) => selectProduct(state, productId));
  const url = chosen ?? product?.imageUrls[0];
  // One that has failed gets another try when the connection comes or goes.
  const attempt = `${url} ${useAppSelector(selectOffline)}`;
  const [failed, setFailed] = useState<string>();
  const faded = product && unavailableReason(product);
  return (
    <Box aria-hidden style={[styles.frame, square(size), style]}>
      {url && attempt !== failed ? (
        <Picture
          url={absoluteUrl(url)}
          onError={() => setFailed(attempt)}
          style={[styles.picture, faded && styles.faded]}
        />
      ) : (
        <Icon name="cube-outline" size={Math.round(size * 0.45)} color={colors.pale} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.quiet,
  },
  picture: { width: '82%', height: '82%' },
  faded: { opacity: 0.35 },
});
