import type { StaffResponse } from '@/store/api';

import { createCollection, createResourceHandlers } from '../collection';

export const staff = createCollection<StaffResponse>((index) => ({
  displayName: `Colleague ${index + 1}`,
  role: 'member',
  isSupervisor: false,
  isTechnician: false,
}));

export const handlers = createResourceHandlers('/staff', staff);
