import { useNavigation } from '@react-navigation/native';
import { getGroupPermissions } from '@tamis/domain';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { showErrorToast, showToast } from '../../components/toast';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { goBackIfFocused } from '../../utils/navigation';
import { useCloseGroup } from './hooks';
import { RemoveMemberButton } from './RemoveMemberButton';

/** The buttons that leave, delete or archive `group`, for those who may. Each then leaves the screen. */
export function GroupActions({ group }) {
  const navigation = useNavigation();
  const account = useAccount();
  const { canManage, canClose } = getGroupPermissions(account, group);
  const ownMember = group.members.find((member) => member.account_id === account.id);

  // The previous screens of the stack may show a player that the account can no longer read.
  function returnToTabs() {
    if (navigation.isFocused()) navigation.popToTop();
  }

  return (
    <View style={styles.actions}>
      {canManage && ownMember && (
        <RemoveMemberButton group={group} member={ownMember} onRemoved={returnToTabs} />
      )}
      {/* A group from a cached list has no `has_content` yet. */}
      {canClose && group.has_content !== undefined && <CloseGroupButton group={group} />}
    </View>
  );
}

function CloseGroupButton({ group }) {
  const { t } = useTranslation('groups');
  const { dialogs } = useAdapters();
  const navigation = useNavigation();
  const closeGroup = useCloseGroup(group.id);
  const action = group.has_content ? 'archive' : 'delete';

  async function confirmClosure() {
    const isConfirmed = await dialogs.confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      const archivedGroup = await closeGroup.mutateAsync();
      goBackIfFocused(navigation);
      showToast({ message: archivedGroup ? t('archive.success') : t('delete.success') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Button
      variant="danger"
      icon={group.has_content ? Archive : Trash}
      label={t(`${action}.action`)}
      isLoading={closeGroup.isPending}
      onPress={confirmClosure}
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
