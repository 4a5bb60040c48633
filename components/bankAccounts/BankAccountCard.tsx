import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, IconDisc, Row, Text } from '@/components/ui';
import { useFormatter } from '@/lib/format';
import type { BankAccountResponse } from '@/store/api';

import { formatIban } from './bankAccountSchema';

interface BankAccountCardProps {
  bankAccount: BankAccountResponse;
  onPress?: () => void;
}

export function BankAccountCard({ bankAccount, onPress }: BankAccountCardProps) {
  const { name, bank, iban } = bankAccount;
  const { formatIdentifier } = useFormatter();

  return (
    <Card onPress={onPress}>
      <Row>
        <IconDisc icon="card-outline" />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="muted">
            {bank}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
      {!!iban && (
        <>
          <Divider />
          <Text variant="caption">{formatIdentifier(formatIban(iban))}</Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
