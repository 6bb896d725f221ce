import { canDeleteMessage } from '@tamis/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { copyText } from '../../components/clipboard';
import { IconLabel } from '../../components/IconLabel';
import { openLink } from '../../components/LinkedText';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { useAccount } from '../../services/accountStore';
import { splitLinks } from '../../utils/links';
import { formatNameList } from '../../utils/names';
import { listReaders } from './deliveryStatus';
import { formatSenderName, formatSendingTime } from './formatters';
import { enqueueDeletion } from './outbox';
import { useOpenFile } from './useOpenFile';

// A screen reader reads a bubble as one element, so it reaches the links here.
function listLinkActions(body) {
  const urlsByText = new Map(splitLinks(body).flatMap(({ text, url }) => (url ? [[text, url]] : [])));
  return [...urlsByText].map(([text, url]) => ({
    label: text,
    icon: ExternalLink,
    onPress: () => openLink(url),
  }));
}

export function MessageActionSheet({ thread, message, onClose }) {
  const { t } = useTranslation('messages');
  const account = useAccount();
  const isOwn = message.sender_id === account.id;
  const openFile = useOpenFile(message, isOwn);
  const readerNames = isOwn ? listReaders(thread, message).map(({ display_name }) => display_name) : [];
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: t(message.entry ? 'delete.unsentMessage' : 'delete.message'),
    successMessage: t('deleted'),
    deleteRecord: () => enqueueDeletion(message),
  });

  const readers = (
    <IconLabel
      icon={CheckCheck}
      label={t('status.readBy', { names: formatNameList(readerNames, Infinity) })}
    />
  );
  return (
    <ActionSheet
      isOpen
      title={isOwn ? t('actions.ownTitle') : formatSenderName(message, isOwn)}
      subtitle={formatSendingTime(message)}
      accessory={readerNames.length > 0 && readers}
      actions={[
        message.body && { label: t('common:copyText'), icon: Copy, onPress: () => copyText(message.body) },
        message.file && { label: t('actions.open'), icon: Maximize2, onPress: openFile },
        ...listLinkActions(message.body ?? ''),
        canDeleteMessage(account, thread, message) && {
          label: t('delete.action'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
      onClose={onClose}
    />
  );
}
