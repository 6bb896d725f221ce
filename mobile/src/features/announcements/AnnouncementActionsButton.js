import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { deleteAnnouncement } from './api';
import { formatAnnouncementTitle, isActiveCancellation } from './formatters';
import { invalidateAnnouncements } from './mutations';

export function AnnouncementActionsButton({ announcement, canEdit }) {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: isActiveCancellation(announcement) ? t('delete.cancellationMessage') : t('delete.message'),
    successMessage: t('delete.done'),
    deleteRecord: () => deleteAnnouncement(announcement.id),
    onDeleted() {
      if (navigation.isFocused()) navigation.goBack();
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

  return (
    <>
      <IconButton icon={Ellipsis} label={t('actions')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title={formatAnnouncementTitle(announcement)}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
