import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { radii, spacing, useAppTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. Keystrokes re-render only this field. */
  onSearch: (search: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, onSearch, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const emitSearch = useEffectEvent(onSearch);

  useEffect(() => {
    emitSearch(search);
  }, [search]);

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.actions.clearSearch')}
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
});
