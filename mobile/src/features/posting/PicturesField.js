import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { useLocalFileCleanup } from '../files/hooks';
import { LocalPicture } from '../media/LocalPicture';

/** Fills the field `name` with `pickedFiles`, and shows them. All but one can be removed. */
export function PicturesField({ name, pickedFiles }) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { colors } = useTheme();
  const { setValue } = useFormContext();
  const { field } = useController({ name });
  const files = field.value;
  useLocalFileCleanup(pickedFiles);

  // The files count as unsaved changes, since one taken with the camera exists nowhere else.
  useEffect(() => setValue(name, pickedFiles, { shouldDirty: true }), [name, pickedFiles, setValue]);

  if (files.length === 1) {
    return <LocalPicture file={files[0]} aspectRatio={3 / 2} contentFit="contain" style={styles.preview} />;
  }
  return (
    <View style={styles.grid}>
      {files.map((file) => (
        <View key={file.uri} style={[styles.cell, files.length === 2 && styles.wideCell]}>
          <LocalPicture file={file} aspectRatio={1} style={styles.tile} />
          <Touchable
            aria-label={t('removeFile', { name: file.file_name })}
            style={styles.removeButton}
            onPress={() => field.onChange(files.filter(({ uri }) => uri !== file.uri))}
          >
            <View style={styles.removeIcon}>
              <X size={14} color={colors.onHero} />
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { borderRadius: radii.card },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  wideCell: { width: '50%' },
  tile: { borderRadius: radii.control },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  removeIcon: { padding: 5, borderRadius: radii.pill, backgroundColor: colors.scrim },
}));
