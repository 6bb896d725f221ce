import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfidentialFileViewer } from '../../features/files/ConfidentialFileViewer';
import { fetchDocumentUrl } from '../../features/medical/api';
import { invalidateOpenings, useMedicalDocument } from '../../features/medical/hooks';
import { usePlayerName } from '../../features/players/hooks';

export function MedicalViewerScreen({ navigation, route }) {
  const { t } = useTranslation('medical');
  const { documentId } = route.params;
  const isFocused = useIsFocused();
  const { data: document } = useMedicalDocument(documentId);
  const playerName = usePlayerName(document?.player_id);
  const isReadable = document?.is_restricted === false;

  // The viewer closes as soon as the document is deleted or the account is no longer a reader.
  useEffect(() => {
    if (isFocused && !isReadable) navigation.goBack();
  }, [isFocused, isReadable, navigation]);

  useEffect(() => () => void invalidateOpenings(documentId), [documentId]);

  if (!isReadable) {
    return null;
  }
  return (
    <ConfidentialFileViewer
      title={t(`kinds.${document.kind}`)}
      subtitle={playerName}
      fetchFile={() => fetchDocumentUrl(documentId)}
    />
  );
}
