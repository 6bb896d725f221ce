import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_COMMENT_LENGTH } from '@tamis/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useUpdateComment } from '../../features/comments/hooks';
import { createRequiredTextSchema } from '../../utils/validation';

const schema = object({ body: createRequiredTextSchema(MAX_COMMENT_LENGTH) });

export function EditCommentScreen({ route }) {
  const { t } = useTranslation('comments');
  const { comment } = route.params;
  const updateComment = useUpdateComment(comment.id);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { body: comment.body } });

  return (
    <FormScreen form={form} title={t('edit')} onSubmit={({ body }) => updateComment.mutateAsync(body)}>
      <TextField autoFocus multiline name="body" label={t('label')} />
    </FormScreen>
  );
}
