import { useNavigation } from '@react-navigation/native';
import { canRescheduleSession } from '@tamis/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../services/accountStore';
import { goBackIfFocused } from '../../utils/navigation';
import { SessionActionSheet } from './SessionActionSheet';

/** For the header of the session's own screen. Renders nothing for an account that cannot change it. */
export function SessionActionsButton({ session }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  if (!canRescheduleSession(account, session)) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label={t('actions.label')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SessionActionSheet
          session={session}
          onDeleted={() => goBackIfFocused(navigation)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
