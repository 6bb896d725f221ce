import { AccountScreen } from '../screens/common/AccountScreen';
import { CalendarSubscriptionScreen } from '../screens/common/CalendarSubscriptionScreen';
import { ChangePasswordScreen } from '../screens/common/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../screens/common/ConfirmEmailScreen';
import { DeletedSessionScreen } from '../screens/common/DeletedSessionScreen';
import { FileViewerScreen } from '../screens/common/FileViewerScreen';
import { GroupScreen } from '../screens/common/GroupScreen';
import { InboxScreen } from '../screens/common/InboxScreen';
import { ShareScreen } from '../screens/common/ShareScreen';
import { ContactsScreen } from '../screens/family/ContactsScreen';
import { ReviewScreen } from '../screens/reviews/ReviewScreen';
import { analysisScreens } from './analysisScreens';
import { announcementScreens } from './announcementScreens';
import { attachmentScreens } from './attachmentScreens';
import { ownDataScreens } from './dataRightsScreens';
import { feedScreens } from './mediaScreens';
import { medicalScreens } from './medicalScreens';
import { messageScreens } from './messageScreens';
import { Stack } from './navigators';
import { progressScreens } from './progressScreens';
import { playerTournamentScreens } from './tournamentScreens';
import { trainingScreens } from './trainingScreens';

/** The screens that the family and staff stacks share. */
export const commonScreens = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="CalendarSubscription" component={CalendarSubscriptionScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    <Stack.Screen name="Contacts" component={ContactsScreen} />
    <Stack.Screen
      name="DeletedSession"
      component={DeletedSessionScreen}
      getId={({ params }) => params.notificationId}
    />
    <Stack.Screen name="FileViewer" component={FileViewerScreen} />
    <Stack.Screen name="Group" component={GroupScreen} getId={({ params }) => params.groupId} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen
      name="Share"
      component={ShareScreen}
      getId={({ params }) => `${params.playerId} ${params.targetOrgId}`}
    />
    {analysisScreens}
    {announcementScreens}
    {attachmentScreens}
    {feedScreens}
    {medicalScreens}
    {playerTournamentScreens}
    {messageScreens}
    {ownDataScreens}
    {progressScreens}
    {trainingScreens}
  </>
);
