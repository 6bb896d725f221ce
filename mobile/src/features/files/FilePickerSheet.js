import { MAX_FILE_DURATION_S, MAX_FILE_SIZE_MB } from '@tamis/domain';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { showErrorToast } from '../../components/toast';
import { useTheme } from '../../theme';
import { describeRefusal } from './describeRefusal';
import { listSources } from './fileSources';
import { PermissionState } from './PermissionState';
import { useFileSelection } from './useFileSelection';

const VIDEO_LIMITS = { minutes: MAX_FILE_DURATION_S.video / 60, megabytes: MAX_FILE_SIZE_MB.video };
const ICONS_BY_SOURCE = { photoCamera: Camera, videoCamera: Video, library: Images, documents: FolderOpen };

/**
 * Gets files of `kinds` from the camera, the photo library or the phone's documents, and passes those
 * within the limits to `onPick(files)`. The caller gives them to `enqueueUpload`, or deletes them with
 * `useLocalFileCleanup`. `initialSource` (`photoCamera`, `videoCamera`, `library` or `documents`) opens at
 * once. `isSquare` lets the user crop a photo. `children` holds extra actions.
 */
export function FilePickerSheet({ isOpen, ...pickerProps }) {
  return isOpen ? <OpenFilePickerSheet {...pickerProps} /> : null;
}

function OpenFilePickerSheet({
  title,
  subtitle,
  kinds,
  isMultiple = false,
  isSquare = false,
  initialSource,
  onPick,
  onClose,
  children,
}) {
  const { t } = useTranslation('files');
  const sources = listSources(kinds);
  const directSource = sources.length === 1 ? sources[0] : initialSource;
  const { selection, openSource, deliverFiles } = useFileSelection({
    options: { kinds, isMultiple, isSquare },
    onCancel: () => directSource && onClose(),
    onPick(files) {
      onClose();
      onPick(files);
    },
  });

  const openDirectSource = useEffectEvent(() => directSource && openSource(directSource));
  useEffect(() => void openDirectSource(), []);

  function renderActions() {
    if (selection.status === 'denied') {
      return <DeniedSource selection={selection} openSource={openSource} />;
    }
    if (selection.files?.length > 0) {
      const label = t('picker.continue', { count: selection.files.length });
      return <Button label={label} onPress={() => deliverFiles(selection.files)} />;
    }
    return (
      <>
        <SourceList sources={sources} selection={selection} openSource={openSource} />
        {children}
      </>
    );
  }

  return (
    <Sheet isOpen title={title ?? t('picker.title')} subtitle={subtitle} onClose={onClose}>
      {selection.status === 'failed' && <Banner tone="danger" message={t('picker.failed')} />}
      {selection.refusals?.map((refusal) => (
        <RefusedFileBanner key={refusal.file.uri} refusal={refusal} kinds={kinds} />
      ))}
      {renderActions()}
    </Sheet>
  );
}

function RefusedFileBanner({ refusal, kinds }) {
  const { t } = useTranslation('files');
  const { sharing } = useAdapters();

  return (
    <>
      <Banner tone="danger" message={describeRefusal(refusal, kinds)} />
      {refusal.file.isOnlyCopy && (
        <Button
          icon={Download}
          label={t('upload.saveCopy')}
          onPress={() => sharing.shareFile(refusal.file).catch(showErrorToast)}
        />
      )}
    </>
  );
}

function SourceList({ sources, selection, openSource }) {
  const { t } = useTranslation('files');
  const { colors } = useTheme();
  const activeSource = selection.status === 'picking' ? selection.source : null;

  return (
    <ListGroup>
      {sources.map((source) => (
        <ListRow
          key={source}
          leading={<IconTile icon={ICONS_BY_SOURCE[source]} />}
          title={t(`sources.${source}.title`)}
          subtitle={
            source === activeSource ? t('picker.preparing') : t(`sources.${source}.subtitle`, VIDEO_LIMITS)
          }
          trailing={source === activeSource && <ActivityIndicator aria-hidden color={colors.link} />}
          aria-busy={source === activeSource}
          disabled={activeSource !== null}
          onPress={() => openSource(source)}
        />
      ))}
    </ListGroup>
  );
}

function DeniedSource({ selection: { permission, source }, openSource }) {
  const { t } = useTranslation('files');
  const alternativesByPermission = {
    camera: () => openSource('library'),
    microphone: () => openSource(source, ['camera']),
    photos: () => openSource('documents'),
  };

  return (
    <PermissionState permission={permission} onGrant={() => openSource(source)}>
      <Button
        variant="link"
        label={t(`permissions.${permission}.alternative`)}
        onPress={alternativesByPermission[permission]}
      />
    </PermissionState>
  );
}
