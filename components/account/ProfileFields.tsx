import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { BUSINESS_TYPES, type Profile } from '@/domain/wire/account';
import { postcodeKeyboard } from './postcodeKeyboard';

interface Props {
  form: UseFormReturn<Profile>;
  onDone: () => void;
}

export function ProfileFields({ form: { control, setFocus }, onDone }: Props) {
  const { field: chosenType, fieldState } = useController({ control, name: 'businessType' });
  return (
    <>
      <FormField
        control={control}
        name="businessName"
        label={t('account.businessName')}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('postcode')}
      />
      <View role="group" aria-label={t('account.businessType')}>
        <AppText variant="secondary" weight="semibold" color={colors.text}>
          {t('account.businessType')}
        </AppText>
        <View style={styles.types}>
          {BUSINESS_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`account.types.${type}`)}
              selected={chosenType.value === type}
              onPress={() => chosenType.onChange(type)}
            />
          ))}
        </View>
        {fieldState.error && (
          <AppText role="alert" variant="secondary" color={colors.error}>
            {fieldState.error.message}
          </AppText>
        )}
      </View>
      <FormField
        control={control}
        name="postcode"
        label={t('account.postcode')}
        {...postcodeKeyboard}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('account.phone')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={onDone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
