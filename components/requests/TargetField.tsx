import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, type FieldProps, PickerBox, useField } from '@/components/ui';
import { useFormatter } from '@/lib/format';

import { formatLocation } from './requestLabels';
import type { Target } from './requestSchemas';
import { TargetSheet } from './TargetSheet';

/** Holds a unit or a building, or null while empty. */
export function TargetField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { value, onChange, hasError, frameProps } = useField<Target | null, Input, Output>(props);
  const [isOpen, setIsOpen] = useState(false);
  const hint = value?.targetType === 'building' ? t('requests.target.wholeBuilding') : undefined;

  return (
    <FieldFrame {...frameProps} hint={hint}>
      <PickerBox
        label={props.label}
        text={value ? formatLocation(formatter, value) : undefined}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TargetSheet
          selectedId={value?.id}
          onClose={() => setIsOpen(false)}
          onSelect={(target) => {
            setIsOpen(false);
            onChange(target);
          }}
        />
      )}
    </FieldFrame>
  );
}
