import type { PartyResponse } from '@/store/api';

import { createCollection, createResourceHandlers } from '../collection';

export const parties = createCollection<PartyResponse>((index) => ({
  name: `Party ${index + 1}`,
  kind: 'company',
  phone: null,
  email: null,
  idNumber: null,
  version: 1,
}));

export const handlers = createResourceHandlers('/parties', parties);
