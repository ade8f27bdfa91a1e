import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';
import { t } from '@/constants/translations';
import { newSavedBasketSchema } from '@/domain/wire/savedBaskets';

const nameFormSchema = newSavedBasketSchema.pick({ name: true });

export const useNameForm = (name: string) =>
  useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name } });

interface Props {
  control: Control<{ name: string }>;
  onSubmit: () => void;
}

export function NameField({ control, onSubmit }: Props) {
  return (
    <FormField
      control={control}
      name="name"
      label={t('savedBaskets.name')}
      autoComplete="off"
      enterKeyHint="done"
      selectTextOnFocus
      onSubmitEditing={onSubmit}
    />
  );
}
