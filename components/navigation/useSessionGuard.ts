import { router, useUnstableGlobalHref, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectCustomer, selectSessionStage } from '@/store/session';

const GATES = { signedOut: '/sign-in', registering: '/register' } as const;

function startAt(href: string) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Holds a customer at sign-in or registration until that is done, then takes them where they were going. */
export function useSessionGuard() {
  const stage = useAppSelector(selectSessionStage);
  const customerId = useAppSelector((state) => selectCustomer(state)?.id);
  const pathname = usePathname();
  const href = useUnstableGlobalHref();
  const wanted = useRef<{ href: string; customerId?: string }>(undefined);
  const lastCustomerId = useRef(customerId);

  useEffect(() => {
    const atGate = Object.values<string>(GATES).includes(pathname);
    if (stage === 'ready') {
      lastCustomerId.current = customerId;
      if (!atGate) return;
      // One customer's page is not reopened for the next, but a link opened by nobody in particular is.
      const owner = wanted.current?.customerId ?? customerId;
      const next = owner === customerId ? wanted.current?.href : undefined;
      wanted.current = undefined;
      startAt(next ?? '/');
    } else if (pathname !== GATES[stage]) {
      const signedOutOnPurpose = lastCustomerId.current && !customerId;
      if (!atGate) wanted.current = signedOutOnPurpose ? undefined : { href, customerId };
      startAt(GATES[stage]);
    } else {
      lastCustomerId.current = undefined;
    }
  }, [stage, customerId, pathname, href]);

  return stage;
}
