import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { postcodeKeyboard } from '@/components/account/postcodeKeyboard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { locatePostcode } from '@/domain/postcodes';
import { postcodeSchema } from '@/domain/wire/common';
import type { Origin } from '@/hooks/useBranchOrigin';

interface Props {
  onFound: (origin: Origin) => void;
}

export function PostcodeSearch({ onFound }: Props) {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function search() {
    const { data: postcode, error } = postcodeSchema.safeParse(typed);
    if (error) return setProblem(error.issues[0]?.message);
    const position = locatePostcode(postcode);
    if (!position) return setProblem(t('branches.unknownPostcode', { postcode }));
    setTyped(postcode);
    Keyboard.dismiss();
    onFound({ ...position, postcode });
  }

  return (
    <>
      <View style={styles.row}>
        <SearchField
          {...postcodeKeyboard}
          placeholder={t('branches.postcode')}
          value={typed}
          maxLength={12}
          aria-invalid={Boolean(problem)}
          onChangeText={(text) => {
            setTyped(text);
            setProblem(undefined);
          }}
          onSubmitEditing={search}
          style={styles.field}
        />
        <Button compact tone="branches" title={t('branches.search')} onPress={search} />
      </View>
      {problem ? <Banner tone="error" message={problem} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
