import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';
import type { ScreenPermission } from '@/store/api';

export const ACTION_NAMES = ['canView', 'canCreate', 'canEdit', 'canDelete'] as const;

type ActionName = (typeof ACTION_NAMES)[number];

/** Nobody creates, edits or deletes audit events. */
export function listActions({ screen }: ScreenPermission): readonly ActionName[] {
  return screen === 'audit' ? ['canView'] : ACTION_NAMES;
}

/** Every action implies view, so granting one grants view, and revoking view revokes all. */
export function setAction(
  row: ScreenPermission,
  action: ActionName,
  isGranted: boolean,
): ScreenPermission {
  if (isGranted) return { ...row, canView: true, [action]: true };
  if (action !== 'canView') return { ...row, [action]: false };
  return { ...row, canView: false, canCreate: false, canEdit: false, canDelete: false };
}

/** Both matrices list every screen, in the server's order. */
export function isSameMatrix(first: ScreenPermission[], second: ScreenPermission[]): boolean {
  return first.every((row, index) =>
    ACTION_NAMES.every((name) => row[name] === second[index]?.[name]),
  );
}

/** Describes a preset, which grants create and edit together and never delete. */
export function describePreset(t: TFunction, { joinList }: Formatter, matrix: ScreenPermission[]) {
  const groups = {
    writable: matrix.filter((row) => row.canEdit),
    viewable: matrix.filter((row) => row.canView && !row.canEdit),
  };
  return (['writable', 'viewable'] as const)
    .filter((name) => groups[name].length > 0)
    .map((name) => {
      const screens = joinList(groups[name].map(({ screen }) => t(`team.screens.${screen}`)));
      return t(`team.permissions.${name}`, { screens });
    })
    .join('\n');
}
