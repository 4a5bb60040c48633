import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ImportFlow } from '@/components/imports/ImportFlow';
import { usePermittedImportKinds } from '@/components/imports/useImportAction';
import { NoAccessScreen } from '@/components/ui';

export default function ImportScreen() {
  const { t } = useTranslation();
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const options = usePermittedImportKinds();
  const selectedOption = options.find((option) => option.kind === kind) ?? options[0];

  return selectedOption ? (
    <ImportFlow options={options} selectedOption={selectedOption} />
  ) : (
    <NoAccessScreen title={t('imports.title')} />
  );
}
