import { MAX_CAPTION_LENGTH } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { createOptionalTextSchema } from '../../utils/validation';

export const captionSchema = createOptionalTextSchema(MAX_CAPTION_LENGTH);

export function CaptionField(fieldProps) {
  const { t } = useTranslation('media');

  return (
    <TextField
      multiline
      isOptional
      name="caption"
      label={t('caption.label')}
      placeholder={t('caption.placeholder')}
      {...fieldProps}
    />
  );
}
