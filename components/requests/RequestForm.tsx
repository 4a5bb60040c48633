import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MediaField } from '@/components/attachments/MediaField';
import { FormScreen, SwitchField, useSnackbar, useZodForm } from '@/components/ui';
import { useMediaSelection } from '@/hooks/useMediaSelection';
import { useCreateRequestMutation } from '@/store/api';

import { RequestFields } from './RequestFields';
import { requestSchema, type RequestValues, type Target } from './requestSchemas';
import { TargetField } from './TargetField';
import { useMaintenanceAccess } from './useMaintenanceAccess';

export function RequestForm({ initialTarget }: { initialTarget: Target | null }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const { isCustomer } = useMaintenanceAccess();
  const [createRequest] = useCreateRequestMutation();
  const media = useMediaSelection();
  const form = useZodForm(requestSchema, {
    targetId: initialTarget,
    type: 'maintenance',
    description: '',
    shareWithTenant: false,
  });
  const { control } = form;
  const isForUnit = useWatch({ control, name: 'targetId' })?.targetType === 'unit';

  async function submitRequest({ targetId: target, ...values }: RequestValues) {
    const requestInput = { ...values, targetType: target.targetType, targetId: target.id };
    const { id, partyId } = await createRequest({ requestInput }).unwrap();
    await media.enqueue({ parentType: 'request', parentId: id, isShared: partyId !== null });
    router.replace(`/requests/${id}`);
    showSuccess(t('requests.created'));
  }

  return (
    <FormScreen
      title={t('requests.new')}
      form={form}
      submitLabel={t('requests.submit')}
      onSubmit={submitRequest}
      hasExternalInput={media.files.length > 0}
      onDiscard={media.discardFiles}
    >
      <TargetField control={control} name="targetId" label={t('requests.fields.target')} />
      <RequestFields control={control} />
      <MediaField selection={media} />
      {!isCustomer && isForUnit && (
        <SwitchField
          control={control}
          name="shareWithTenant"
          label={t('requests.fields.shareWithTenant')}
          hint={t('requests.fields.shareWithTenantHint')}
        />
      )}
    </FormScreen>
  );
}
