import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CompactQueryFallback } from '../../components/CompactQueryFallback';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { DeleteDocumentButton } from '../../features/medical/DeleteDocumentButton';
import { DocumentDetails } from '../../features/medical/DocumentDetails';
import { DocumentHero } from '../../features/medical/DocumentHero';
import { useMedicalDocument } from '../../features/medical/hooks';
import { usePlayerName } from '../../features/players/hooks';
import { useAccount } from '../../services/accountStore';
import { invalidateResources } from '../../services/queryClient';

export function MedicalDocumentScreen({ navigation, route }) {
  const { t } = useTranslation('medical');
  const { documentId } = route.params;
  const account = useAccount();
  const documentQuery = useMedicalDocument(documentId);
  const document = documentQuery.data;
  const playerName = usePlayerName(document?.player_id);

  if (!document) {
    return (
      <Screen isScrollable title={t('kinds.other')}>
        <QueryFallback query={documentQuery} skeleton={<Skeleton hasHero />} />
      </Screen>
    );
  }

  const isUploader = document.uploader_id === account.id;
  const openDocument = () => navigation.navigate('MedicalViewer', { documentId });
  const editDocument = () => navigation.navigate('EditMedicalDocument', { documentId });

  const footer = (
    <>
      <Button icon={Eye} label={t('open')} onPress={openDocument} />
      {!isUploader && Boolean(document.uploader_name) && (
        <Text variant="caption" tone="secondary" isCentered>
          {t('openings.notice', { name: document.uploader_name })}
        </Text>
      )}
    </>
  );
  const deleteButton = document.can_delete && <DeleteDocumentButton document={document} />;

  function renderContent() {
    if (document.is_restricted) {
      // A restricted document can be deleted only when its uploader has lost access, so nobody can be asked.
      const message = t(document.can_delete ? 'restricted.orphanMessage' : 'restricted.message');
      return (
        <EmptyState icon={Lock} title={t('restricted.title')} message={message}>
          {deleteButton}
        </EmptyState>
      );
    }
    if (documentQuery.isPlaceholderData) {
      return (
        <CompactQueryFallback query={documentQuery} skeleton={<Skeleton />} offlineMessage={t('offline')} />
      );
    }
    return <DocumentDetails document={document} isUploader={isUploader} onOpen={openDocument} />;
  }

  return (
    <Screen
      isNetworkRequired
      isScrollable
      title={t(`kinds.${document.kind}`)}
      subtitle={playerName}
      actions={
        isUploader &&
        !documentQuery.isPlaceholderData && (
          <IconButton icon={Pencil} label={t('edit.title')} onPress={editDocument} />
        )
      }
      footer={!document.is_restricted && footer}
      onRefresh={() => invalidateResources(['medical'])}
    >
      <DocumentHero document={document} />
      {renderContent()}
      {!document.is_restricted && deleteButton}
    </Screen>
  );
}
