import { MAX_MESSAGE_LENGTH } from '@tamis/domain';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Composer } from '../../components/Composer';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useAccount } from '../../services/accountStore';
import { formatReaders } from '../threads/formatters';
import { AttachButton } from './AttachButton';
import { useMessageDraft } from './drafts';
import { enqueueText } from './outbox';

/** The footer of an open thread. */
export function MessageComposer({ thread }) {
  const { t } = useTranslation('messages');
  const { haptics } = useAdapters();
  const readers = formatReaders(thread, useAccount());
  const { text, setText, clearText } = useMessageDraft(thread.id);
  const body = text.trim();
  // maxLength would cut a pasted text without saying so.
  const excessLength = body.length - MAX_MESSAGE_LENGTH;

  async function sendText() {
    // Before the text is stored, so that a second tap finds nothing to send.
    clearText();
    try {
      await enqueueText(thread, body);
      haptics.playSelection();
    } catch (error) {
      setText((laterText) => text + laterText);
      showErrorToast(error);
    }
  }

  return (
    <>
      {excessLength > 0 ? (
        <Text role="alert" variant="caption" tone="danger">
          {t('tooLong', { count: excessLength })}
        </Text>
      ) : (
        <IconLabel icon={Eye} label={readers} numberOfLines={2} />
      )}
      <Composer
        label={t('label')}
        value={text}
        leading={<AttachButton thread={thread} readers={readers} />}
        isSendDisabled={excessLength > 0}
        onChangeText={setText}
        onSend={sendText}
      />
    </>
  );
}
