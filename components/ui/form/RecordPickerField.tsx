import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { RecordOption } from '@/lib/validation';
import type { PagedEndpointName, PagedItem } from '@/store/api/paging';

import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { RecordPickerSheet, type RecordSource } from './RecordPickerSheet';
import { type FieldProps, useField } from './useField';

interface RecordPickerFieldProps<
  Input extends FieldValues,
  Output,
  Name extends PagedEndpointName,
> extends FieldProps<Input, Output> {
  source: RecordSource<Name>;
  /** Runs after the user picks a record. `item` is undefined for one created in place. */
  onSelect?: (option: RecordOption, item?: PagedItem<Name>) => void;
}

/** Holds a `RecordOption`, or null while empty. `recordIdSchema` converts it to the id. */
export function RecordPickerField<
  Input extends FieldValues,
  Output,
  Name extends PagedEndpointName,
>(props: RecordPickerFieldProps<Input, Output, Name>) {
  const { value, onChange, hasError, frameProps } = useField<RecordOption | null, Input, Output>(
    props,
  );
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame {...frameProps}>
      <PickerBox
        label={props.label}
        text={value?.label}
        hasError={hasError}
        isDisabled={props.isDisabled}
        onPress={() => setIsOpen(true)}
        onClear={props.isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <RecordPickerSheet
          title={props.label}
          source={props.source}
          selectedIds={value ? [value.id] : []}
          onClose={() => setIsOpen(false)}
          onSelect={(option, item) => {
            setIsOpen(false);
            onChange(option);
            props.onSelect?.(option, item);
          }}
        />
      )}
    </FieldFrame>
  );
}
