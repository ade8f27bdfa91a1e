import { useEffect, useEffectEvent } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import type { ProcessorPageProps } from './ProcessorPage';

/** Frames the processor's page. It is on another origin, so the app cannot read what is typed. */
export function ProcessorPage({ url, title, onReturn }: ProcessorPageProps) {
  const listen = useEffectEvent(({ origin, data }: MessageEvent<{ type?: string } | null>) => {
    if (origin === new URL(url).origin && data?.type === 'processor:done') onReturn();
  });

  useEffect(() => {
    const listener = (event: MessageEvent) => listen(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <Sheet open fill title={title} onClose={onReturn}>
      <iframe src={url} title={title} sandbox="allow-forms allow-scripts allow-same-origin" style={frame} />
    </Sheet>
  );
}

const frame = { flex: 1, width: '100%', border: 0 };
