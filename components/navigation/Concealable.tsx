import { useLayoutEffect, useState } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { Provider, useStore } from 'react-redux';
import { Box } from '@/components/ui/elements';
import type { BoxProps } from '@/components/ui/elements/props';
import { InViewContext } from '@/components/ui/surroundings';
import { createLaggingStore } from '@/store/laggingStore';

interface Props extends BoxProps {
  inView: boolean;
}

// A class from public/index.html. Under `display: none`, a list would lose its size and its place.
const concealed = Platform.OS === 'web' && ({ $$css: true, visibility: 'concealed' } as ViewStyle);

/** Keeps something out of sight and out of the Tab order, where it redraws only after what is in sight. */
export function Concealable({ inView, style, ...box }: Props) {
  const source = useStore();
  const [store] = useState(() => createLaggingStore(source));
  useLayoutEffect(() => store.setLagging(!inView), [inView, store]);
  return (
    <InViewContext value={inView}>
      <Provider store={store}>
        <Box {...box} style={[style, !inView && concealed]} />
      </Provider>
    </InViewContext>
  );
}
