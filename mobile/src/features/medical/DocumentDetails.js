import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { formatNonBreakingDate } from '../../utils/dates';
import { FileRow } from '../files/FileRow';
import { OpeningsSection } from './OpeningsSection';
import { ReaderRow } from './ReaderRow';

/** The file and the readers of a document that the account reads and, for its uploader, the openings. */
export function DocumentDetails({ document, isUploader, onOpen }) {
  const { t } = useTranslation('medical');
  const navigation = useNavigation();
  const editDocument = () => navigation.navigate('EditMedicalDocument', { documentId: document.id });

  return (
    <>
      <ListGroup>
        <FileRow file={document.file} note={formatNonBreakingDate(document.created_at)} onPress={onOpen} />
      </ListGroup>
      <SectionHeader
        title={t('readers.title')}
        actionLabel={t('readers.change')}
        actionAriaLabel={t('readers.changeLabel')}
        onAction={isUploader ? editDocument : undefined}
      />
      <ListGroup>
        {document.readers.map((reader) => (
          <ReaderRow key={reader.id} reader={reader} />
        ))}
      </ListGroup>
      {isUploader && <OpeningsSection documentId={document.id} />}
    </>
  );
}
