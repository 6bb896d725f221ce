import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Field } from '../../components/form/Field';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { deleteLocalFiles } from '../../services/localFiles';
import { createThemedStyles, radii, spacing } from '../../theme';
import { FilePickerSheet } from './FilePickerSheet';
import { useLocalFileCleanup } from './hooks';
import { PickedFileRow } from './PickedFileRow';

/** A form field that holds one local file of `kinds`, or null. Submit it with `enqueueUpload`. */
export function FileField({ name, label, placeholder, hint, kinds, isConfidential }) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { fileSystem } = useAdapters();
  const { field, fieldState } = useController({ name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const file = field.value;
  const errorMessage = fieldState.error?.message;
  useLocalFileCleanup(file ? [file] : []);

  function removeFile() {
    field.onChange(null);
    deleteLocalFiles(fileSystem, [file]);
  }

  return (
    <Field field={field} label={label} hint={hint} errorMessage={errorMessage}>
      {file ? (
        <ListGroup>
          <PickedFileRow file={file} isConfidential={isConfidential} onRemove={removeFile} />
        </ListGroup>
      ) : (
        <Touchable
          accessibilityHint={errorMessage ?? hint}
          style={[styles.target, fieldState.invalid && styles.invalid]}
          onPress={() => setIsPickerOpen(true)}
        >
          <IconTile icon={Upload} />
          <Text variant="bodyStrong" tone="link" style={styles.placeholder}>
            {placeholder ?? t('picker.choose')}
          </Text>
        </Touchable>
      )}
      <FilePickerSheet
        isOpen={isPickerOpen}
        title={label}
        kinds={kinds}
        onPick={([pickedFile]) => field.onChange(pickedFile)}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  placeholder: { flex: 1 },
}));
