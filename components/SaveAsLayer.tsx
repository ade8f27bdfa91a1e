import { usePathname } from 'expo-router';
import { createContext, useState, type ReactNode } from 'react';
import { SaveBasketSheet } from '@/components/savedBaskets/SaveBasketSheet';
import type { ProductQuantity } from '@/domain/wire/common';

interface Props {
  children: ReactNode;
}

/** Opens "Save basket as" for these lines. */
export const SaveAsContext = createContext<((lines: ProductQuantity[]) => void) | null>(null);

/** Holds the sheet above every layout, since rotating or a keyboard can take away the button that opened it. */
export function SaveAsLayer({ children }: Props) {
  const pathname = usePathname();
  const [lines, setLines] = useState<ProductQuantity[]>();
  const [page, setPage] = useState(pathname);
  if (page !== pathname) {
    setPage(pathname);
    setLines(undefined);
  }
  return (
    <SaveAsContext value={setLines}>
      {children}
      {lines && <SaveBasketSheet open lines={lines} onClose={() => setLines(undefined)} />}
    </SaveAsContext>
  );
}
