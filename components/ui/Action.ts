import type { IconName } from './Icon';

/** A command that a footer, menu, empty state or floating button offers. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Actions count as writes, which are disabled offline, unless this is set. */
  isAvailableOffline?: boolean;
}

/** A falsy entry is skipped, so a list can hold `canEdit && action`. */
export type OptionalAction = Action | false | null | undefined;

export function filterActions(actions: OptionalAction[] = []): Action[] {
  return actions.filter((action): action is Action => Boolean(action));
}

export function isActionDisabled(action: Action, isOnline: boolean): boolean {
  return Boolean(action.isDisabled || action.isLoading) || !(isOnline || action.isAvailableOffline);
}
