import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormScreen } from '../../components/form/FormScreen';
import { useUpdateCaption } from '../../features/media/hooks';
import { CaptionField, captionSchema } from '../../features/posting/CaptionField';
import { formatFullName } from '../../utils/names';

const schema = object({ caption: captionSchema });

export function EditCaptionScreen({ route }) {
  const { t } = useTranslation('media');
  const { post } = route.params;
  const updateCaption = useUpdateCaption(post.id);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { caption: post.caption ?? '' } });

  return (
    <FormScreen
      form={form}
      title={t(post.caption ? 'caption.edit' : 'caption.add')}
      subtitle={`${t(`kinds.${post.kind}`)} · ${formatFullName(post.player)}`}
      onSubmit={({ caption }) => updateCaption.mutateAsync(caption)}
    >
      <CaptionField autoFocus />
    </FormScreen>
  );
}
