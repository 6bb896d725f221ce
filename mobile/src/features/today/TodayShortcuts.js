import { useNavigation } from '@react-navigation/native';
import { MANAGER_ROLES } from '@tamis/domain';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ShortcutGrid, ShortcutTile } from '../../components/ShortcutTile';
import { useAccount } from '../../services/accountStore';
import { OverviewShortcut } from '../overview/OverviewShortcut';

export function TodayShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = MANAGER_ROLES.includes(useAccount().role);

  return (
    <ShortcutGrid>
      <ShortcutTile
        icon={Megaphone}
        label={t('announcements:title')}
        onPress={() => navigation.navigate('Announcements', { segment: 'sent' })}
      />
      <ShortcutTile
        icon={Trophy}
        label={t('tournaments:title')}
        onPress={() => navigation.navigate('TournamentsOverview')}
      />
      {isManager && (
        <>
          <ShortcutTile
            icon={CalendarCog}
            label={t('sessions:manage')}
            onPress={() => navigation.navigate('Sessions')}
          />
          <OverviewShortcut />
        </>
      )}
    </ShortcutGrid>
  );
}
