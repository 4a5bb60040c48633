import type { RecordSource } from '@/components/ui';

export const BUILDING_SOURCE: RecordSource<'listBuildings'> = {
  endpointName: 'listBuildings',
  icon: 'business-outline',
  toOption: ({ id, name, address }) => ({ id, label: name, description: address ?? undefined }),
};
