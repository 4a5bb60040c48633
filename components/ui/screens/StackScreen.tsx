import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { filterActions, type OptionalAction } from '../Action';
import { ActionSheet } from '../ActionSheet';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { BackButton } from './BackButton';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

export interface StackScreenProps {
  title: string;
  children: ReactNode;
  /** False on the first screen of a stack. */
  hasBackButton?: boolean;
  /** Icon buttons before the overflow menu. */
  headerActions?: ReactNode;
  /** Rare and destructive actions, in the overflow menu. */
  menuActions?: OptionalAction[];
  /** The next steps, primary first. */
  footerActions?: OptionalAction[];
  /** A custom footer, in place of `footerActions`. */
  footer?: ReactNode;
}

/** The frame of a pushed screen. Its child is a `ScrollContent` or a `PagedList`. */
export function StackScreen({
  title,
  children,
  hasBackButton = true,
  headerActions,
  menuActions,
  footerActions,
  footer,
}: StackScreenProps) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const visibleFooterActions = filterActions(footerActions);
  const footerElement =
    footer ?? (visibleFooterActions.length > 0 && <ScreenFooter actions={visibleFooterActions} />);

  return (
    <Screen hasBottomBar={Boolean(footerElement)}>
      <View style={[styles.header, !hasBackButton && styles.inset]}>
        {hasBackButton && <BackButton />}
        <Text variant="heading" role="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        {headerActions}
        {filterActions(menuActions).length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.actions.moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </View>
      <View style={styles.fill}>{children}</View>
      {footerElement}
      {isMenuOpen && menuActions && (
        <ActionSheet title={title} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.xs,
  },
  inset: { paddingStart: spacing.lg },
  fill: { flex: 1 },
});
