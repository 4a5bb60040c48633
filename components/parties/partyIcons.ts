import type { IconName } from '@/components/ui';
import type { PartyResponse } from '@/store/api';

export const PARTY_ICONS: Record<PartyResponse['kind'], IconName> = {
  person: 'person-outline',
  company: 'storefront-outline',
};
