import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { goBackIfFocused } from '../../utils/navigation';
import { deleteAnnouncement } from './api';
import { formatAnnouncementTitle, isActiveCancellation } from './formatters';
import { invalidateAnnouncements } from './hooks';

export function AnnouncementActionsButton({ announcement, canEdit }) {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: isActiveCancellation(announcement) ? t('delete.cancellationMessage') : t('delete.message'),
    successMessage: t('delete.done'),
    deleteRecord: () => deleteAnnouncement(announcement.id),
    onDeleted() {
      goBackIfFocused(navigation);
      invalidateAnnouncements();
    },
  });
  const actions = [
    canEdit && {
      label: t('edit.action'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditAnnouncement', { announcementId: announcement.id }),
    },
    { label: t('common:delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];

  return <MenuButton label={t('actions')} title={formatAnnouncementTitle(announcement)} actions={actions} />;
}
