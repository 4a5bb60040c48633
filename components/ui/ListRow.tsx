import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ForegroundColor, spacing, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** Text, which may hold inline elements such as `AmountText`. */
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  titleColor?: ForegroundColor;
  /** Content at the trailing edge, stacked. It replaces the chevron; null leaves the edge empty. */
  trailing?: ReactNode;
  /** A control with its own press handler, such as a call button. It replaces the chevron. */
  accessory?: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  trailing,
  accessory,
  isSelected,
  isDisabled,
  onPress,
}: ListRowProps) {
  const hasChevron = onPress && trailing === undefined && !accessory && isSelected === undefined;
  const contentStyle = [styles.content, !!accessory && styles.contentBeforeAccessory];
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={isDisabled ? 'neutral' : tone} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={isDisabled ? 'muted' : titleColor} numberOfLines={4}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" numberOfLines={4}>
              {subtitle}
            </Text>
          )}
        </View>
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {isSelected && <Icon name="checkmark-circle" color="primary" size={24} />}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-selected={isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  contentBeforeAccessory: { paddingEnd: spacing.xs },
  // Trailing content that would leave the texts less than their basis moves below them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  // Yoga ignores the basis of a row's only flexible child if that child can also shrink.
  texts: { flexGrow: 1, flexBasis: 120, maxWidth: '100%' },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '100%', marginStart: 'auto' },
  accessory: { marginEnd: spacing.sm },
});
