import { Button } from '@/components/ui/Button';
import type { CardEntry } from '@/hooks/useCardEntry';
import { useAppSelector } from '@/hooks/useStore';
import { selectOffline } from '@/store/connection';

interface Props {
  title: string;
  variant?: 'secondary';
  entry: CardEntry;
}

export function EnterCardButton({ title, variant, entry }: Props) {
  const offline = useAppSelector(selectOffline);
  return (
    <Button
      title={title}
      icon="card"
      variant={variant}
      loading={entry.busy}
      disabled={offline}
      onPress={entry.open}
    />
  );
}
