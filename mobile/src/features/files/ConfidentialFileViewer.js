import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { DarkScreen } from '../../components/DarkScreen';
import { ErrorState } from '../../components/ErrorState';
import { IconLabel } from '../../components/IconLabel';
import { useIsAppActive } from '../../services/useIsAppActive';
import { spacing } from '../../theme';
import { FileContent } from './FileContent';
import { LoadingIndicator } from './LoadingIndicator';

/**
 * A whole screen that shows a photo or a PDF and keeps nothing of it on the phone. `fetchFile()` resolves
 * to `{ kind, url }`. It is called on opening, and again only if that URL fails.
 */
export function ConfidentialFileViewer({ title, fetchFile, ...screenProps }) {
  const { t } = useTranslation('files');
  const { screenCapture } = useAdapters();
  // Not a query, which would be refetched in the background while the server logs each request.
  const { mutate, data: file, error } = useMutation({ mutationFn: () => fetchFile(), gcTime: 0 });
  // iOS saves a picture of an inactive app for its app switcher.
  const isVisible = useIsAppActive();

  useEffect(() => mutate(), [mutate]);

  useEffect(() => {
    screenCapture.setCapturePrevented(true);
    return () => screenCapture.setCapturePrevented(false);
  }, [screenCapture]);

  function renderContent() {
    if (error) {
      return <ErrorState error={error} onRetry={error.isRefusal ? undefined : () => mutate()} />;
    }
    if (!file) {
      return <LoadingIndicator />;
    }
    return <FileContent isConfidential file={file} label={title} fetchSignedFile={() => fetchFile()} />;
  }

  return (
    <DarkScreen title={title} {...screenProps}>
      {/* If flattened, this view would reattach the PDF at each change of opacity, which reloads it. */}
      <View collapsable={false} style={[styles.content, !isVisible && styles.hidden]}>
        {renderContent()}
      </View>
      <View style={styles.note}>
        <IconLabel icon={Lock} label={t('viewer.confidential')} />
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0 },
  note: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
