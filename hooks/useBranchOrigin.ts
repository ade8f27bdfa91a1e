import { useEffect, useState } from 'react';
import type { Position } from '@/domain/postcodes';
import { locateDevice } from '@/services/device/location';

/** Where distances are measured from: a searched postcode, or else the device. */
export interface Origin extends Position {
  postcode?: string;
}

export function useBranchOrigin() {
  const [device, setDevice] = useState<Position | 'locating' | 'denied' | 'unavailable'>('locating');
  const [searched, setSearched] = useState<Origin>();
  useEffect(() => void locateDevice().then(setDevice), []);

  async function returnToDevice() {
    const found = await locateDevice();
    setDevice(found);
    if (typeof found !== 'string') setSearched(undefined);
    return found;
  }

  const origin: Origin | undefined = searched ?? (typeof device === 'string' ? undefined : device);
  const source = searched ? 'postcode' : typeof device === 'string' ? device : 'device';
  return { origin, source, searchFrom: setSearched, returnToDevice } as const;
}
