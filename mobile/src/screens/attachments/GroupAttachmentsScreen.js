import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AttachmentList } from '../../features/attachments/AttachmentList';
import { useGroup } from '../../features/groups/hooks';

export function GroupAttachmentsScreen({ route }) {
  const { t } = useTranslation('attachments');
  const { groupId } = route.params;
  const { data: group } = useGroup(groupId);

  return (
    <Screen title={t('title')} subtitle={group?.name}>
      <AttachmentList filters={{ group_id: groupId }} emptyMessage={t('empty.readerMessage')} />
    </Screen>
  );
}
