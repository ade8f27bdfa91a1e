import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { openProduct } from '@/components/product/openProduct';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { spacing, typography } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { Promotion } from '@/domain/wire/catalogue';
import { useLayout } from '@/hooks/useLayout';
import { PromotionBanner } from './PromotionBanner';

interface Props {
  promotions: Promotion[];
  /** Fills the height of what stands beside it. */
  tall?: boolean;
  style?: StyleProp<ViewStyle>;
}

const SLIDE = { type: 'timing', duration: 250 } as const;

function leaveScrollingToThePage(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-12, 12]);
  gesture.config.touchAction = 'pan-y';
}

/** It moves only when asked to, so a banner never slides away from a finger or a slow reader. */
export function PromotionCarousel({ promotions, tall, style }: Props) {
  const carousel = useRef<CarouselRef>(null);
  const sliding = useRef(false);
  const [nearest, setNearest] = useState(0);
  // The carousel follows its banner through a new order. Until it is touched, the new first one should lead.
  const [leaderWhenMoved, setLeaderWhenMoved] = useState<string>();
  const leader = leaderWhenMoved ?? promotions[0]?.id;
  const animated = !useReducedMotion();
  const { largeText } = useLayout();
  const { fontScale } = useWindowDimensions();

  const current = Math.min(nearest, promotions.length - 1);
  const { caption, section, secondary } = typography;
  const words = caption.lineHeight + 2 * section.lineHeight + (largeText ? 2 : 1) * secondary.lineHeight;
  const height = words * Math.min(fontScale, 2) + (tall ? 2 * spacing.xl : spacing.lg);

  return (
    <View role="region" aria-label={t('home.promotions.title')} style={style}>
      <View style={styles.bleed} onPointerDown={() => (sliding.current = false)}>
        <Carousel
          key={leader}
          ref={carousel}
          data={promotions}
          keyExtractor={({ id }) => id}
          renderWindowSize={3}
          animation={SLIDE}
          // In "page" mode, a drag that has come to rest springs back however far it went.
          snapMode="nearest"
          snapMomentum={0.1}
          style={{ height }}
          onConfigurePanGesture={leaveScrollingToThePage}
          onScrollStart={() => {
            sliding.current = true;
            setLeaderWhenMoved(leader);
          }}
          onSnapToItem={() => (sliding.current = false)}
          onProgressChange={(progress) => setNearest(Math.max(0, Math.round(progress)))}
          renderItem={({ item, index }) => (
            <PromotionBanner
              promotion={item}
              inView={index === current}
              // A drag with a mouse ends in a click.
              onPress={() => sliding.current || openProduct(item.productId)}
            />
          )}
        />
      </View>
      <View style={styles.controls}>
        {promotions.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label={t('home.promotions.previous')}
              disabled={current === 0}
              onPress={() => carousel.current?.prev({ animated })}
            />
            <AppText variant="secondary" aria-live="polite">
              {t('home.promotions.place', { place: current + 1, total: promotions.length })}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label={t('home.promotions.next')}
              disabled={current === promotions.length - 1}
              onPress={() => carousel.current?.next({ animated })}
            />
          </View>
        )}
        <LinkButton
          title={t('home.promotions.all')}
          onPress={() => router.navigate('/promotions')}
          style={styles.all}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -spacing.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -spacing.md },
  pager: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.md },
  all: { marginLeft: 'auto' },
});
