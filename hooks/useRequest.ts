import { useRef, useState } from 'react';
import { failureOf, type ApiFailure } from '@/services/api/errors';

/** Runs something that needs the server, one at a time, and keeps its failure for the screen to show. */
export function useRequest() {
  const [state, setState] = useState<{ busy: boolean; failure?: ApiFailure }>({ busy: false });
  const running = useRef(false);

  async function run(request: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const failure = await request().then(() => undefined, failureOf);
    running.current = false;
    setState({ busy: false, failure });
  }

  return { ...state, run };
}
