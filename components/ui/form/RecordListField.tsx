import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { RecordOption } from '@/lib/validation';
import type { PagedEndpointName } from '@/store/api/paging';

import { Button } from '../Button';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { RecordPickerSheet, type RecordSource } from './RecordPickerSheet';
import { type FieldProps, useField } from './useField';

interface RecordListFieldProps<
  Input extends FieldValues,
  Output,
  Name extends PagedEndpointName,
> extends FieldProps<Input, Output> {
  source: RecordSource<Name>;
  addLabel: string;
}

/** Holds an ordered array of `RecordOption`. `recordIdListSchema` converts it to the ids. */
export function RecordListField<Input extends FieldValues, Output, Name extends PagedEndpointName>(
  props: RecordListFieldProps<Input, Output, Name>,
) {
  const { value, onChange, hasError, frameProps } = useField<RecordOption[], Input, Output>(props);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const rows = value.length > 0 ? value : [undefined];

  function setOption(index: number, option: RecordOption) {
    setEditedIndex(null);
    if (value.some(({ id }) => id === option.id)) return;
    onChange([...value.slice(0, index), option, ...value.slice(index + 1)]);
  }

  return (
    <FieldFrame {...frameProps}>
      {rows.map((option, index) => (
        <PickerBox
          key={option?.id ?? 'empty'}
          label={props.label}
          text={option?.label}
          hasError={hasError}
          isDisabled={props.isDisabled}
          onPress={() => setEditedIndex(index)}
          onClear={
            value.length > 1 ? () => onChange(value.filter((item) => item !== option)) : undefined
          }
        />
      ))}
      {value.length > 0 && !props.isDisabled && (
        <Button
          variant="text"
          icon="add-circle-outline"
          label={props.addLabel}
          onPress={() => setEditedIndex(value.length)}
          style={styles.addButton}
        />
      )}
      {editedIndex !== null && (
        <RecordPickerSheet
          title={props.label}
          source={props.source}
          selectedIds={value.map(({ id }) => id)}
          onClose={() => setEditedIndex(null)}
          onSelect={(option) => setOption(editedIndex, option)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginVertical: -6 },
});
