import { getGroupPermissions } from '@tamis/domain';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { AttachmentSummary } from '../../features/attachments/AttachmentSummary';
import { GroupActions } from '../../features/groups/GroupActions';
import { GroupHero } from '../../features/groups/GroupHero';
import { useGroup } from '../../features/groups/hooks';
import { MembersSection } from '../../features/groups/MembersSection';
import { GroupPostsSection } from '../../features/media/GroupPostsSection';
import { GroupThreadSection } from '../../features/threads/GroupThreadSection';
import { useAccount, useAudience } from '../../services/accountStore';
import { invalidateResources } from '../../services/queryClient';
import { formatDate } from '../../utils/dates';

const MAX_FILE_ROW_COUNT = 3;

export function GroupScreen({ navigation, route }) {
  const { t } = useTranslation('groups');
  const { groupId } = route.params;
  const account = useAccount();
  const isStaff = useAudience() === 'staff';
  const groupQuery = useGroup(groupId);
  const name = groupQuery.data?.name;
  const canManage = isStaff && groupQuery.data && getGroupPermissions(account, groupQuery.data).canManage;

  const renameButton = canManage && (
    <IconButton
      icon={Pencil}
      label={t('rename')}
      onPress={() => navigation.navigate('RenameGroup', { groupId })}
    />
  );

  return (
    <Screen
      isNetworkRequired
      isScrollable
      title={name ?? t('title')}
      subtitle={name && t('title')}
      actions={renameButton}
      onRefresh={() => invalidateResources(['attachments', 'groups', 'posts', 'threads'])}
    >
      <QueryView query={groupQuery} skeleton={<Skeleton hasHero rowCount={3} />}>
        {(group) => (
          <>
            {group.archived_at && (
              <Banner
                tone="warning"
                icon={Archive}
                message={t('archivedOn', { date: formatDate(group.archived_at) })}
              />
            )}
            <GroupHero group={group} />
            <GroupThreadSection group={group} />
            <GroupPostsSection group={group} />
            <AttachmentSummary
              title={t('attachments:title')}
              filters={{ group_id: groupId }}
              maxRowCount={MAX_FILE_ROW_COUNT}
              onOpen={(attachment) => navigation.navigate('Attachment', { attachment })}
              onOpenAll={() => navigation.navigate('GroupAttachments', { groupId })}
            />
            <MembersSection group={group} canManage={canManage} />
            {isStaff && <GroupActions group={group} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
