import LogOut from 'lucide-react-native/icons/log-out';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { reportOutcome } from '../../components/toast';
import { useAccount } from '../../services/accountStore';
import { useRemoveMember } from './hooks';

/** Asks, removes `member` from `group`, then calls `onRemoved`. For the signed-in account it reads "Leave". */
export function RemoveMemberButton({ group, member, onRemoved }) {
  const { t } = useTranslation('groups');
  const { dialogs } = useAdapters();
  const isLeaving = useAccount().id === member.account_id;
  const removeMember = useRemoveMember(group.id);
  const action = isLeaving ? 'leave' : 'remove';
  const names = { memberName: member.display_name, playerName: group.player.first_name };

  async function confirmRemoval() {
    const isConfirmed = await dialogs.confirm({
      title: t(`${action}.title`, names),
      message: t(group.members.length === 1 ? 'lastMemberMessage' : `${action}.message`, names),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isRemoved = await reportOutcome(
      removeMember.mutateAsync(member.account_id),
      t(`${action}.success`, names),
    );
    if (isRemoved) onRemoved();
  }

  return (
    <Button
      variant={isLeaving ? 'secondary' : 'danger'}
      icon={isLeaving ? LogOut : UserMinus}
      label={t(`${action}.action`)}
      isLoading={removeMember.isPending}
      onPress={confirmRemoval}
    />
  );
}
