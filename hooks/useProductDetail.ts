import { useEffect, useState } from 'react';
import { selectProduct, selectProductDetail, viewProduct } from '@/store/catalogue';
import { selectOffline } from '@/store/connection';
import { useAppDispatch, useAppSelector } from './useStore';

type Status = 'loading' | 'ready' | 'offline' | 'missing';

/** What only the product's own page shows. It is read again when the product changes or the signal returns. */
export function useProductDetail(id: string) {
  const dispatch = useAppDispatch();
  const detail = useAppSelector((state) => selectProductDetail(state, id));
  const version = useAppSelector((state) => selectProduct(state, id)?.version);
  const offline = useAppSelector(selectOffline);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ id: string; attempt: number; status: Status }>();

  useEffect(() => {
    let current = true;
    void dispatch(viewProduct(id)).then((status) => current && setOutcome({ id, attempt, status }));
    return () => {
      current = false;
    };
  }, [dispatch, id, attempt, version, offline]);

  const settled = outcome?.id === id && outcome.attempt === attempt && outcome.status !== 'ready';
  const status: Status = detail ? 'ready' : settled ? outcome.status : 'loading';
  return { detail, status, retry: () => setAttempt(attempt + 1) };
}
