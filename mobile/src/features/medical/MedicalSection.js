import { useNavigation } from '@react-navigation/native';
import { MEDICAL_WRITE_RULE } from '@tamis/domain';
import FileHeart from 'lucide-react-native/icons/file-heart';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useTranslation } from 'react-i18next';
import { CompactQueryFallback } from '../../components/CompactQueryFallback';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useServerNow } from '../../services/serverClock';
import { usePendingUploads } from '../files/hooks';
import { PendingUploadRow } from '../files/PendingUploadRow';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { useMedicalDocuments } from './hooks';
import { MedicalDocumentRow } from './MedicalDocumentRow';
import { MEDICAL_UPLOAD_TYPE } from './uploadHandler';
import { isRenewalDue } from './validity';

function isCurrentCertificate(document) {
  return document.kind === 'certificate' && !document.is_replaced;
}

function moveCurrentCertificateFirst(documents) {
  return [
    ...documents.filter(isCurrentCertificate),
    ...documents.filter((document) => !isCurrentCertificate(document)),
  ];
}

/** Returns `missing` or `renewal` if the family should add a certificate, otherwise null. */
function getCertificatePrompt(documents, uploads, now) {
  if (uploads.some((upload) => upload.payload.kind === 'certificate')) return null;
  const certificate = documents.find(isCurrentCertificate);
  if (!certificate) return 'missing';
  return isRenewalDue(certificate, now) ? 'renewal' : null;
}

/** The medical documents of a player whose full record the account reads. */
export function MedicalSection({ player }) {
  const { t } = useTranslation('medical');
  const navigation = useNavigation();
  const now = useServerNow();
  const { canCreate, isGuardian } = usePlayerPermissions(player.id, MEDICAL_WRITE_RULE);
  const documentsQuery = useMedicalDocuments(player.id);
  const uploads = usePendingUploads(MEDICAL_UPLOAD_TYPE, { player_id: player.id });
  const documents = documentsQuery.data;
  const prompt = documents && isGuardian && getCertificatePrompt(documents, uploads, now);
  const isEmpty = documents?.length === 0 && uploads.length === 0 && !prompt;
  const openForm = canCreate
    ? () => navigation.navigate('NewMedicalDocument', { playerId: player.id })
    : undefined;

  return (
    <>
      <SectionHeader
        title={t('section.title')}
        actionLabel={t('common:add')}
        actionAriaLabel={t('section.add')}
        onAction={openForm}
      />
      {(documents || uploads.length > 0) && (
        <ListGroup>
          {uploads.map((upload) => (
            <PendingUploadRow key={upload.id} upload={upload} title={t(`kinds.${upload.payload.kind}`)} />
          ))}
          {moveCurrentCertificateFirst(documents ?? []).map((document) => (
            <MedicalDocumentRow key={document.id} document={document} now={now} />
          ))}
          {prompt && (
            <ListRow
              leading={<IconTile icon={FilePlus} />}
              title={t(`section.${prompt}Prompt`)}
              titleTone="link"
              subtitle={t('section.promptMessage')}
              onPress={openForm}
            />
          )}
          {isEmpty && (
            <ListRow
              leading={<IconTile icon={FileHeart} tone="neutral" />}
              title={t('section.emptyTitle')}
              subtitle={t(canCreate ? 'section.emptySpecialistMessage' : 'section.emptyStaffMessage')}
              onPress={openForm}
            />
          )}
        </ListGroup>
      )}
      {!documents && <CompactQueryFallback query={documentsQuery} offlineMessage={t('offline')} />}
    </>
  );
}
