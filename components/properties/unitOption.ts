import type { Formatter } from '@/lib/format';
import type { RecordOption } from '@/lib/validation';

interface NamedUnit {
  id: string;
  code: string;
  buildingName: string | null;
}

export function toUnitOption(
  formatter: Formatter,
  { id, code, buildingName }: NamedUnit,
): RecordOption {
  return { id, label: formatter.joinDetails(buildingName, formatter.formatIdentifier(code)) };
}
