import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  FieldFrame,
  type FieldProps,
  Icon,
  IconButton,
  RecordPickerSheet,
  type RecordSource,
  Row,
  Text,
  Touchable,
  useField,
} from '@/components/ui';
import { sizes, spacing } from '@/lib/theme';
import type { RecordOption } from '@/lib/validation';
import type { PagedEndpointName } from '@/store/api/paging';

import type { EntryFormInput, EntryValues } from './entrySchema';

interface LinePickerFieldProps<Name extends PagedEndpointName> extends FieldProps<
  EntryFormInput,
  EntryValues
> {
  source: RecordSource<Name>;
  placeholder: string;
}

/** A record picker drawn as a line of text, so that a journal line stays short. */
export function LinePickerField<Name extends PagedEndpointName>(props: LinePickerFieldProps<Name>) {
  const { label, source, placeholder, isOptional, isDisabled } = props;
  const { t } = useTranslation();
  const { value, onChange, frameProps } = useField<
    RecordOption | null,
    EntryFormInput,
    EntryValues
  >(props);
  const [isOpen, setIsOpen] = useState(false);
  const color = isOptional ? 'muted' : 'primary';

  return (
    <FieldFrame {...frameProps} label={undefined}>
      <Row>
        <Touchable
          aria-label={label}
          aria-valuetext={value?.label}
          disabled={isDisabled}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          {isOptional && <Icon name={source.icon} color={color} size={16} />}
          <Text
            variant={isOptional ? 'label' : 'bodyStrong'}
            color={value ? 'text' : color}
            style={styles.text}
          >
            {value?.label ?? placeholder}
          </Text>
          {!isOptional && <Icon name="chevron-down" size={16} />}
        </Touchable>
        {isOptional && value && (
          <IconButton
            icon="close-circle-outline"
            color="muted"
            label={t('common.actions.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isOpen && (
        <RecordPickerSheet
          title={label}
          source={source}
          selectedIds={value ? [value.id] : []}
          onClose={() => setIsOpen(false)}
          onSelect={(option) => {
            setIsOpen(false);
            onChange(option);
          }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
