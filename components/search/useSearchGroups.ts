import { useActiveCompany } from '@/hooks/useActiveCompany';
import { getPermission, type PermissionScreen } from '@/lib/permissions';
import type { SearchResults } from '@/store/api';

export type SearchGroup = SearchResults['truncatedGroups'][number];

const GROUP_SCREENS: [SearchGroup, PermissionScreen][] = [
  ['parties', 'parties'],
  ['units', 'properties'],
  ['contracts', 'contracts'],
  ['cheques', 'cheques'],
  ['cases', 'cases'],
];

/** Returns the groups of records that the user may search, in display order. */
export function useSearchGroups(): SearchGroup[] {
  const { membership } = useActiveCompany();
  const isPermitted = (screen: PermissionScreen) => getPermission(membership, screen).canView;
  return GROUP_SCREENS.filter(([, screen]) => isPermitted(screen)).map(([group]) => group);
}
