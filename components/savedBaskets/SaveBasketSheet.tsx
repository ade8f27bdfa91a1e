import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/constants/translations';
import { SaveBasketForm, type SaveBasketFormProps } from './SaveBasketForm';

interface Props extends SaveBasketFormProps {
  open: boolean;
}

/** The form is mounted only while open, so that each opening starts from a fresh suggestion. */
export function SaveBasketSheet({ open, ...form }: Props) {
  if (!open) return null;
  if (form.lines.length > 0) return <SaveBasketForm {...form} />;
  return (
    <Sheet open title={t('savedBaskets.saveTitle')} onClose={form.onClose}>
      <Banner tone="warning" message={t('savedBaskets.nothingToSave')} />
    </Sheet>
  );
}
