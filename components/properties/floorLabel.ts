import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';

export const GROUND_FLOOR_LABEL = 'G';

/** Reads "3" as "Floor 3" and "G" as "Ground floor". Any other label is the floor's own name. */
export function formatFloorLabel(t: TFunction, formatter: Formatter, label: string): string {
  if (label === GROUND_FLOOR_LABEL) return t('properties.floor.ground');
  if (!/^-?\d+$/.test(label)) return label;
  return t('properties.floor.named', { label: formatter.formatNumber(label) });
}
