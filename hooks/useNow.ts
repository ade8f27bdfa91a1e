import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@/domain/londonTime';
import { selectClockOffset } from '@/store/connection';
import { useAppSelector } from './useStore';

/** The server's time in milliseconds, renewed as each `stepMs` of it ends. */
export function useNow(stepMs = MINUTE_MS): number {
  const offset = useAppSelector(selectClockOffset);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setDeviceTime(Date.now()), stepMs - ((deviceTime + offset) % stepMs));
    return () => clearTimeout(timer);
  }, [deviceTime, offset, stepMs]);
  return deviceTime + offset;
}
