import { AttachmentScreen } from '../screens/attachments/AttachmentScreen';
import { EditAttachmentScreen } from '../screens/attachments/EditAttachmentScreen';
import { GroupAttachmentsScreen } from '../screens/attachments/GroupAttachmentsScreen';
import { NewAttachmentsScreen } from '../screens/attachments/NewAttachmentsScreen';
import { SessionAttachmentsScreen } from '../screens/attachments/SessionAttachmentsScreen';
import { Stack } from './navigators';

export const attachmentScreens = (
  <>
    <Stack.Screen
      name="SessionAttachments"
      component={SessionAttachmentsScreen}
      getId={({ params }) => params.sessionId}
    />
    <Stack.Screen name="GroupAttachments" component={GroupAttachmentsScreen} />
    <Stack.Screen name="Attachment" component={AttachmentScreen} />
    <Stack.Screen name="NewAttachments" component={NewAttachmentsScreen} />
    <Stack.Screen name="EditAttachment" component={EditAttachmentScreen} />
  </>
);
