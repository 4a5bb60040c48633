import { useTranslation } from 'react-i18next';

import { FormSheet, useSnackbar, useZodForm } from '@/components/ui';
import { useInitialValue } from '@/hooks/useInitialValue';
import { type RequestDetail, useUpdateRequestMutation } from '@/store/api';

import { RequestFields } from './RequestFields';
import { requestEditSchema, type RequestEditValues } from './requestSchemas';

interface EditRequestSheetProps {
  request: RequestDetail;
  onClose: () => void;
}

export function EditRequestSheet({ request, onClose }: EditRequestSheetProps) {
  const { id, type, description, version } = useInitialValue(request);
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [updateRequest] = useUpdateRequestMutation();
  const form = useZodForm(requestEditSchema, { type, description });

  async function saveRequest(values: RequestEditValues) {
    await updateRequest({ id, requestUpdate: { ...values, version } }).unwrap();
    showSuccess(t('requests.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t('requests.edit')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveRequest}
      onClose={onClose}
    >
      <RequestFields control={form.control} />
    </FormSheet>
  );
}
