import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';
import { PdfPasswordForm } from './PdfPasswordForm';

/** The pages of the local PDF at `uri`, with a page indicator. Asks for the password of a locked document. */
export function PdfPages({ uri, onShare }) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { PdfView } = useAdapters();
  const [status, setStatus] = useState('open');
  const [password, setPassword] = useState('');
  const [position, setPosition] = useState(null);

  function unlockDocument(enteredPassword) {
    setPassword(enteredPassword);
    setStatus('open');
  }

  if (status === 'locked') {
    return <PdfPasswordForm hasFailed={password !== ''} onSubmit={unlockDocument} />;
  }
  if (status === 'damaged') {
    return <ErrorState error={{ code: 'FILE_UNREADABLE' }} />;
  }
  return (
    <View style={styles.pages}>
      <PdfView
        uri={uri}
        password={password}
        style={styles.pages}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onPasswordError={() => setStatus('locked')}
        onError={() => setStatus('damaged')}
      />
      {position?.pageCount > 1 && (
        <View style={styles.indicator}>
          <Text variant="captionStrong" tone="onHero" isTabular>
            {t('viewer.page', position)}
          </Text>
        </View>
      )}
      {onShare && (
        <IconButton
          icon={Share}
          label={t('viewer.share')}
          variant="primary"
          style={styles.share}
          onPress={onShare}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pages: { flex: 1, backgroundColor: colors.background },
  share: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  indicator: {
    position: 'absolute',
    bottom: spacing.xl,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
