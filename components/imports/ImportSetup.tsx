import { useTranslation } from 'react-i18next';

import { Card, ListRow, RowGroup, ScrollContent, SectionHeader, Text } from '@/components/ui';

import type { ImportKind, ImportKindOption } from './importKinds';

interface ImportSetupProps {
  options: ImportKindOption[];
  kind: ImportKind;
  onChange: (kind: ImportKind) => void;
}

export function ImportSetup({ options, kind, onChange }: ImportSetupProps) {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <SectionHeader title={t('imports.kindQuestion')} />
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={option.kind}
            icon={option.icon}
            title={t(`imports.kinds.${option.kind}.title`)}
            subtitle={t(`imports.kinds.${option.kind}.summary`)}
            isSelected={option.kind === kind}
            onPress={() => onChange(option.kind)}
          />
        ))}
      </RowGroup>
      <Card>
        <Text variant="bodyStrong">{t('imports.columnsTitle')}</Text>
        <Text>{t(`imports.kinds.${kind}.columns`)}</Text>
        <Text variant="caption" color="muted">
          {t('imports.formatHint')}
        </Text>
      </Card>
    </ScrollContent>
  );
}
