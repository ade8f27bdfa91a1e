import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { profileSchema, type Profile } from '@/domain/wire/account';
import { changeAccount } from '@/store/account';
import { selectCustomer } from '@/store/session';
import { useRequest } from './useRequest';
import { useAppDispatch, useAppSelector } from './useStore';

export function useProfileForm(onSaved?: () => void) {
  const dispatch = useAppDispatch();
  const customer = useAppSelector(selectCustomer);
  const { run, busy, failure } = useRequest();
  const form = useForm<Profile>({
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
    defaultValues: {
      businessName: customer?.businessName ?? '',
      businessType: customer?.businessType ?? undefined,
      postcode: customer?.postcode ?? '',
      phone: customer?.phone ?? '',
    },
  });
  const submit = form.handleSubmit((profile) =>
    run(async () => {
      await dispatch(changeAccount(profile));
      form.reset(profile);
      onSaved?.();
    }),
  );
  return { form, save: () => void submit(), busy, failure };
}
