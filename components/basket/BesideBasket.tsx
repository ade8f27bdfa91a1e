import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SplitView } from '@/components/ui/SplitView';
import { TabFrameContext } from '@/components/ui/surroundings';
import { useLayout } from '@/hooks/useLayout';
import { BasketPane } from './BasketPane';
import { FloatingBasket } from './FloatingBasket';

interface Props {
  /** For a page whose own pinned button leads to the basket. */
  withoutFloating?: boolean;
  children: ReactNode;
}

/** Keeps the basket in sight on a page that is not a tab: live on a wide tablet, and floating elsewhere. */
export function BesideBasket({ withoutFloating, children }: Props) {
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  // The page may have been opened from the basket, which must not be stacked a second time.
  const floating =
    wide || withoutFloating ? null : <FloatingBasket onPress={() => router.dismissTo('/basket')} />;
  return (
    <SplitView kind="summary" aside={<BasketPane />}>
      <TabFrameContext value={{ insets, floating }}>{children}</TabFrameContext>
    </SplitView>
  );
}
