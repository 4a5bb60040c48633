/** The one table behind the tab bar and the More screen. */
import type { IconName } from '@/components/ui';
import type { TranslationKey } from '@/lib/i18n';
import {
  type Audience,
  getAudience,
  getPermission,
  type PermissionScreen,
} from '@/lib/permissions';
import type { Tone } from '@/lib/theme';
import type { OwnMembership } from '@/store/api';

const MAX_MODULE_TABS = 4;

export interface AppModule {
  /** The route below `/`. A `work` module's file is `app/(app)/(tabs)/<name>.tsx`. */
  name: string;
  labelKey: TranslationKey;
  /** An outline icon. The active tab draws the filled one of the same name. */
  icon: Extract<IconName, `${string}-outline`>;
  tone: Tone;
  /** The first four permitted `work` modules are tabs. More lists the rest, by group. */
  group: 'work' | 'company' | 'personal';
  /** Defaults to staff only. */
  audiences?: Audience[];
  /** The screen that staff must be able to view, or a list of which one is enough. */
  screen?: PermissionScreen | PermissionScreen[];
  /** The permission that `screen` requires. Defaults to viewing. */
  action?: 'canView' | 'canCreate';
  roles?: OwnMembership['role'][];
}

const EVERYONE: Audience[] = ['staff', 'technician', 'customer'];

// prettier-ignore
const MODULES: AppModule[] = [
  { name: 'index', labelKey: 'home.title', icon: 'home-outline', tone: 'info', group: 'work' },
  { name: 'properties', labelKey: 'properties.title', icon: 'business-outline', tone: 'info', group: 'work', screen: 'properties' },
  { name: 'contracts', labelKey: 'contracts.title', icon: 'document-text-outline', tone: 'info', group: 'work', screen: 'contracts' },
  { name: 'cheques', labelKey: 'cheques.title', icon: 'wallet-outline', tone: 'info', group: 'work', screen: 'cheques' },

  { name: 'my-unit', labelKey: 'customer.title', icon: 'key-outline', tone: 'info', group: 'work', audiences: ['customer'] },
  { name: 'requests', labelKey: 'requests.title', icon: 'construct-outline', tone: 'warning', group: 'work', screen: 'requests', audiences: ['staff', 'customer'] },
  { name: 'visits', labelKey: 'visits.title', icon: 'calendar-outline', tone: 'info', group: 'work', screen: 'visits', audiences: EVERYONE },
  { name: 'accounting', labelKey: 'accounting.title', icon: 'calculator-outline', tone: 'success', group: 'work', screen: 'accounting' },
  { name: 'receipts', labelKey: 'rent.receipts.title', icon: 'receipt-outline', tone: 'success', group: 'work', screen: 'payments' },
  { name: 'cases', labelKey: 'cases.title', icon: 'briefcase-outline', tone: 'accent', group: 'work', screen: 'cases' },
  { name: 'reports', labelKey: 'reports.title', icon: 'bar-chart-outline', tone: 'success', group: 'work', screen: ['accounting', 'payments'] },
  { name: 'parties', labelKey: 'parties.title', icon: 'people-outline', tone: 'accent', group: 'work', screen: 'parties' },

  { name: 'imports/new', labelKey: 'imports.title', icon: 'download-outline', tone: 'success', group: 'company', screen: ['contracts', 'properties', 'cheques', 'accounting'], action: 'canCreate' },
  { name: 'team', labelKey: 'team.title', icon: 'people-circle-outline', tone: 'accent', group: 'company', roles: ['owner', 'admin'] },
  { name: 'company-settings', labelKey: 'companySettings.title', icon: 'options-outline', tone: 'info', group: 'company', roles: ['owner', 'admin'] },
  { name: 'audit-log', labelKey: 'audit.title', icon: 'time-outline', tone: 'neutral', group: 'company', screen: 'audit' },

  { name: 'uploads', labelKey: 'attachments.queue.title', icon: 'cloud-upload-outline', tone: 'info', group: 'personal', audiences: ['staff', 'customer'] },
  { name: 'account', labelKey: 'account.title', icon: 'person-circle-outline', tone: 'accent', group: 'personal', audiences: EVERYONE },
  { name: 'settings', labelKey: 'settings.title', icon: 'settings-outline', tone: 'neutral', group: 'personal', audiences: EVERYONE },
];

const MORE_TAB: AppModule = {
  name: 'more',
  labelKey: 'common.more.title',
  icon: 'grid-outline',
  tone: 'neutral',
  group: 'work',
};

function isPermitted(
  { audiences = ['staff'], screen, action = 'canView', roles }: AppModule,
  membership: OwnMembership,
): boolean {
  const audience = getAudience(membership);
  if (!audiences.includes(audience) || (roles && !roles.includes(membership.role))) return false;
  if (audience !== 'staff' || !screen) return true;
  return [screen].flat().some((name) => getPermission(membership, name)[action]);
}

export function getModules(membership: OwnMembership) {
  const modules = MODULES.filter((module) => isPermitted(module, membership));
  const moduleTabs = modules.filter(({ group }) => group === 'work').slice(0, MAX_MODULE_TABS);
  return {
    tabs: [...moduleTabs, MORE_TAB],
    moreModules: modules.filter((module) => !moduleTabs.includes(module)),
  };
}

export function getModulePath({ name }: AppModule): string {
  return name === 'index' ? '/' : `/${name}`;
}
