import { useTranslation } from 'react-i18next';

import { FormSheet, SwitchField, TextField, useZodForm } from '@/components/ui';
import { useCreateRequestCommentMutation } from '@/store/api';

import { commentSchema, type CommentValues } from './requestSchemas';

interface CommentSheetProps {
  requestId: string;
  canShare: boolean;
  onClose: () => void;
}

export function CommentSheet({ requestId, canShare, onClose }: CommentSheetProps) {
  const { t } = useTranslation();
  const [createComment] = useCreateRequestCommentMutation();
  const form = useZodForm(commentSchema, { text: '', isShared: false });

  async function submitComment(requestCommentInput: CommentValues) {
    await createComment({ id: requestId, requestCommentInput }).unwrap();
    onClose();
  }

  return (
    <FormSheet
      title={t('requests.comments.add')}
      form={form}
      submitLabel={t('requests.comments.send')}
      onSubmit={submitComment}
      onClose={onClose}
    >
      <TextField control={form.control} name="text" label={t('requests.comments.text')} multiline />
      {canShare && (
        <SwitchField
          control={form.control}
          name="isShared"
          label={t('requests.comments.share')}
          hint={t('requests.comments.shareHint')}
        />
      )}
    </FormSheet>
  );
}
