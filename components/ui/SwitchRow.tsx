import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { sizes } from '@/lib/theme';

import { Row } from './Row';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps) {
  return (
    <Row style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {!!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {/* The native Switch does not read `aria-label`. */}
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  texts: { flex: 1 },
});
