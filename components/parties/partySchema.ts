import { z } from 'zod';

import {
  createIdentifierSchema,
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  phoneSchema,
} from '@/lib/validation';
import type { PartyResponse } from '@/store/api';

export const PARTY_KINDS = ['person', 'company'] as const;

export const partySchema = z.object({
  kind: z.enum(PARTY_KINDS),
  name: createTextSchema(),
  phone: createOptionalSchema(phoneSchema),
  email: createOptionalSchema(emailSchema),
  idNumber: createOptionalSchema(createIdentifierSchema()),
});

export type PartyFormInput = z.input<typeof partySchema>;
export type PartyValues = z.output<typeof partySchema>;

export function toPartyFormInput(party?: Partial<PartyResponse>): PartyFormInput {
  return {
    kind: party?.kind ?? 'person',
    name: party?.name ?? '',
    phone: party?.phone ?? '',
    email: party?.email ?? '',
    idNumber: party?.idNumber ?? '',
  };
}
