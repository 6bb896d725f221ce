import { useTranslation } from 'react-i18next';
import { formatFullName } from '../../utils/names';
import { FilePickerSheet } from '../files/FilePickerSheet';

const PICTURE_KINDS = ['image', 'video'];

/** A FilePickerSheet that opens the photo library at once, for several photos and videos of `player`. */
export function LibrarySheet({ player, ...pickerProps }) {
  const { t } = useTranslation('posting');

  return (
    <FilePickerSheet
      isMultiple
      title={t('libraryTitle')}
      subtitle={formatFullName(player)}
      kinds={PICTURE_KINDS}
      initialSource="library"
      {...pickerProps}
    />
  );
}
