import { ProfileFields } from '@/components/account/ProfileFields';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { t } from '@/constants/translations';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useAppDispatch } from '@/hooks/useStore';
import { signOut } from '@/store/session';
import { AuthCard } from './AuthCard';
import { FailureBanner } from './FailureBanner';

export function Register() {
  const dispatch = useAppDispatch();
  const { form, save, busy, failure } = useProfileForm();
  return (
    <AuthCard icon="restaurant" title={t('auth.registerTitle')} intro={t('auth.registerIntro')}>
      <ProfileFields form={form} onDone={save} />
      <FailureBanner failure={failure} onRetry={save} />
      <Button title={t('auth.register')} tone="info" loading={busy} onPress={save} />
      <LinkButton title={t('auth.otherEmail')} onPress={() => dispatch(signOut())} />
    </AuthCard>
  );
}
