import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type FieldProps, FilterChips, TextField } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import { spacing } from '@/lib/theme';
import { useListBanksQuery } from '@/store/api';

/** A bank's name as free text, above the country's banks that match what is typed so far. */
export function BankField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>) {
  const { getLocalizedName } = useFormatter();
  const { data: banks = [] } = useListBanksQuery();
  const { field } = useController({ control: props.control, name: props.name });
  const text = String(field.value).trim();
  const isSuggestedName = banks.some((bank) => getLocalizedName(bank) === text);
  const suggestions = banks
    .filter(({ nameEn, nameAr }) => {
      return isSuggestedName || `${nameEn} ${nameAr}`.toLowerCase().includes(text.toLowerCase());
    })
    .map(getLocalizedName);

  return (
    <View style={styles.field}>
      <TextField autoCorrect={false} {...props} />
      {!props.isDisabled && suggestions.length > 0 && (
        <FilterChips
          options={suggestions.map((name) => ({ value: name, label: name }))}
          value={text}
          onChange={field.onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
