import { useEffect, useState } from 'react';
import { awaitsBank } from '@/domain/checkout/awaitsBank';
import { isUnpaid } from '@/domain/orderStatus';
import type { Order } from '@/domain/wire/orders';
import { failureOf, type ApiFailure } from '@/services/api/errors';
import { selectOffline } from '@/store/connection';
import { loadOrder, selectOrder } from '@/store/orders';
import { useAppDispatch, useAppSelector } from './useStore';

const WHILE_THE_BANK_DECIDES_MS = 2000;
const WHILE_UNPAID_MS = 10_000;

function recheckMs(order?: Order): number | undefined {
  if (!order || !isUnpaid(order.status)) return undefined;
  return awaitsBank(order) ? WHILE_THE_BANK_DECIDES_MS : WHILE_UNPAID_MS;
}

/** An order from the device, or else from the server. An unpaid one is watched until it is paid or cancelled. */
export function useOrder(id: string) {
  const dispatch = useAppDispatch();
  const order = useAppSelector((state) => selectOrder(state, id));
  const offline = useAppSelector(selectOffline);
  const [failure, setFailure] = useState<ApiFailure>();
  const [reloads, setReloads] = useState(0);
  const missing = !order;
  const interval = recheckMs(order);

  useEffect(() => {
    if (!missing && !interval) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let watching = true;
    async function check() {
      const outcome = await dispatch(loadOrder(id)).then(() => undefined, failureOf);
      if (!watching) return;
      setFailure(outcome);
      if (interval) timer = setTimeout(check, interval);
    }
    void check();
    return () => {
      watching = false;
      clearTimeout(timer);
    };
  }, [dispatch, id, missing, interval, offline, reloads]);

  return { order, failure, reload: () => setReloads((count) => count + 1) };
}
