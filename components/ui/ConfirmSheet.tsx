import type { ReactNode } from 'react';
import { t } from '@/constants/translations';
import { ActionPair } from './ActionPair';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props {
  open: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** The sheet stays open until its owner closes it, so that a failure can be shown in it. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  children,
  ...sheet
}: Props) {
  return (
    <Sheet
      {...sheet}
      footer={
        <ActionPair
          main={
            <Button
              title={confirmLabel}
              tone={destructive ? 'error' : undefined}
              loading={loading}
              onPress={onConfirm}
            />
          }
          other={
            <Button title={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={sheet.onClose} />
          }
        />
      }
    >
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </Sheet>
  );
}
