import { AnnouncementScreen } from '../screens/announcements/AnnouncementScreen';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { CancelSessionsScreen } from '../screens/announcements/CancelSessionsScreen';
import { EditAnnouncementScreen } from '../screens/announcements/EditAnnouncementScreen';
import { NewAnnouncementScreen } from '../screens/announcements/NewAnnouncementScreen';
import { Stack } from './navigators';

export const announcementScreens = (
  <>
    <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
    <Stack.Screen
      name="Announcement"
      component={AnnouncementScreen}
      getId={({ params }) => params.announcementId}
    />
    <Stack.Screen name="NewAnnouncement" component={NewAnnouncementScreen} />
    <Stack.Screen name="EditAnnouncement" component={EditAnnouncementScreen} />
    <Stack.Screen name="CancelSessions" component={CancelSessionsScreen} />
  </>
);
