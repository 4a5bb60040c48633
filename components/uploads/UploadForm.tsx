import { router } from 'expo-router';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MediaField } from '@/components/attachments/MediaField';
import { useAttachmentAccess } from '@/components/attachments/useAttachmentAccess';
import { FormScreen, SwitchField, TextField, useZodForm } from '@/components/ui';
import { useMediaSelection } from '@/hooks/useMediaSelection';
import { optionalLongTextSchema } from '@/lib/validation';
import type { AttachmentParent } from '@/store/uploads/uploadsSlice';

const uploadSchema = z.object({
  description: optionalLongTextSchema,
  isShared: z.boolean(),
  fileCount: z.number().min(1),
});

export function UploadForm({ parentType, parentId }: AttachmentParent) {
  const { t } = useTranslation();
  const { canShareWithTenant } = useAttachmentAccess(parentType);
  const selection = useMediaSelection();
  const form = useZodForm(uploadSchema, { description: '', isShared: false, fileCount: 0 });
  const { errors } = useFormState({ control: form.control });
  const count = selection.files.length;

  // As a form value, the count makes leaving the screen ask first.
  useEffect(() => {
    form.setValue('fileCount', count, { shouldDirty: true, shouldValidate: count > 0 });
  }, [form, count]);

  async function startUpload({ description, isShared }: z.output<typeof uploadSchema>) {
    const batchId = await selection.enqueue({ parentType, parentId, description, isShared });
    router.replace(`/uploads/${batchId}`);
  }

  return (
    <FormScreen
      title={t('attachments.upload.title')}
      form={form}
      onSubmit={startUpload}
      onDiscard={selection.discardFiles}
      submitLabel={
        count > 0 ? t('attachments.upload.submitCount', { count }) : t('attachments.upload.submit')
      }
      isAvailableOffline
    >
      <TextField
        control={form.control}
        name="description"
        label={t('attachments.upload.description')}
        placeholder={t('attachments.upload.descriptionExample')}
        returnKeyType="default"
      />
      {canShareWithTenant && (
        <SwitchField control={form.control} name="isShared" label={t('attachments.tenant.show')} />
      )}
      <MediaField
        selection={selection}
        label={t('attachments.picker.label')}
        errorMessage={errors.fileCount && t('attachments.upload.noFiles')}
      />
    </FormScreen>
  );
}
