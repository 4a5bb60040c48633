import type { IconName } from '@/components/ui';
import type { PermissionScreen } from '@/lib/permissions';
import type { CreateImportApiArg } from '@/store/api';

export type ImportKind = CreateImportApiArg['importForm']['kind'];

export interface ImportKindOption {
  kind: ImportKind;
  icon: IconName;
  /** The screen on which the importer needs the create permission. */
  screen: PermissionScreen;
  /** The list that shows the imported records. */
  path: string;
}

export const IMPORT_KINDS: ImportKindOption[] = [
  { kind: 'contracts', icon: 'document-text-outline', screen: 'contracts', path: '/contracts' },
  { kind: 'units', icon: 'business-outline', screen: 'properties', path: '/properties' },
  { kind: 'cheques', icon: 'wallet-outline', screen: 'cheques', path: '/cheques' },
  { kind: 'balances', icon: 'calculator-outline', screen: 'accounting', path: '/accounting' },
];
