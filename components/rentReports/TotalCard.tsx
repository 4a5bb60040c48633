import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, Text } from '@/components/ui';
import type { ForegroundColor } from '@/lib/theme';

interface TotalCardProps {
  label: string;
  amount: string;
  color?: ForegroundColor;
  caption?: string;
  children?: ReactNode;
}

/** The main figure of a report, above its breakdown. */
export function TotalCard({ label, amount, color, caption, children }: TotalCardProps) {
  return (
    <Card>
      <View>
        <Text variant="captionStrong" color="muted">
          {label}
        </Text>
        <AmountText amount={amount} variant="title" color={color} />
        {!!caption && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
