import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { NoticeHost } from './NoticeHost';
import { NoticeFloorContext } from './surroundings';

interface Props {
  children: ReactNode;
}

/** Shows toasts low enough for a thumb to reach Undo, yet clear of the screen's main button and the basket pane. */
export function NoticeLayer({ children }: Props) {
  const { wide } = useLayout();
  const [floor, setFloor] = useState<number>();
  return (
    <NoticeFloorContext value={setFloor}>
      {children}
      <View style={[styles.layer, wide && styles.besidePane, { height: floor ?? '90%' }]}>
        <NoticeHost position="bottom" />
      </View>
    </NoticeFloorContext>
  );
}

const styles = StyleSheet.create({
  // Clipped, so that a toast slides out from behind the footer.
  layer: { position: 'absolute', overflow: 'hidden', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  besidePane: { right: sizes.pane },
});
