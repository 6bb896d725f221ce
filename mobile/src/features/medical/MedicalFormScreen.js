import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_MEDICAL_READER_COUNT, MEDICAL_DOCUMENT_KINDS, MEDICAL_FILE_KINDS } from '@tamis/domain';
import dayjs from 'dayjs';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, mixed, object, string } from 'yup';
import { ChipField } from '../../components/form/ChipField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { toCalendarDate } from '../../utils/dates';
import { formatNameList } from '../../utils/names';
import { createMessage, createRequiredSelectionSchema } from '../../utils/validation';
import { FileField } from '../files/FileField';
import { usePlayerName } from '../players/hooks';
import { ReadersField } from './ReadersField';

const schema = object({
  kind: createRequiredSelectionSchema(),
  valid_until: string().nullable(),
  readers: array().max(MAX_MEDICAL_READER_COUNT, createMessage('medical:form.tooManyReaders')),
});

const schemaWithFile = schema.shape({ file: mixed().required(createMessage('medical:form.fileRequired')) });

/** Converts the form's values to the API's fields. */
export function toDocumentFields({ kind, valid_until, readers }) {
  return { kind, valid_until, reader_ids: readers.map((reader) => reader.id) };
}

/** The values are `kind`, `valid_until`, `readers` without the uploader and, if `hasFileField`, `file`. */
export function MedicalFormScreen({ playerId, initialValues, hasFileField = false, ...screenProps }) {
  const { t } = useTranslation('medical');
  const playerName = usePlayerName(playerId);
  const form = useForm({
    resolver: yupResolver(hasFileField ? schemaWithFile : schema),
    defaultValues: initialValues,
  });
  const [kind, readers] = useWatch({ control: form.control, name: ['kind', 'readers'] });
  const readerNames = [t('form.ownPronoun'), ...readers.map((reader) => reader.display_name)];

  return (
    <FormScreen
      form={form}
      subtitle={playerName}
      footerNote={t('form.audience', { names: formatNameList(readerNames) })}
      fieldNamesByErrorCode={{ READER_NOT_ELIGIBLE: 'readers' }}
      {...screenProps}
    >
      {hasFileField && (
        <FileField
          isConfidential
          name="file"
          label={t('form.file')}
          placeholder={t('form.filePlaceholder')}
          kinds={MEDICAL_FILE_KINDS}
        />
      )}
      <ChipField
        name="kind"
        label={t('form.kind')}
        hint={t(`form.kindHints.${kind}`)}
        options={MEDICAL_DOCUMENT_KINDS.map((value) => ({ value, label: t(`form.kinds.${value}`) }))}
      />
      <DateField
        isOptional
        name="valid_until"
        label={t('form.validUntil')}
        placeholder={t('validity.none')}
        hint={t('form.validUntilHint')}
        initialDate={toCalendarDate(dayjs().add(1, 'year'))}
      />
      <ReadersField name="readers" playerId={playerId} />
    </FormScreen>
  );
}
