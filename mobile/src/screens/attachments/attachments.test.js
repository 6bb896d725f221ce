import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockError, mockList } from '../../../test/apiMock';
import {
  chloe,
  coach,
  lea,
  openSessionFiles,
  pickFiles,
  sendToAudience,
  session,
} from '../../../test/attachments';
import { waitForElementCount } from '../../../test/elements';
import { pressLabel, pressText } from '../../../test/press';
import {
  buildAccount,
  buildAttachment,
  buildFile,
  buildGroup,
  buildNotification,
  buildPushData,
} from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';

const CONSENT_WARNING = 'Photos and videos refused for Chloé Fabre.\nNo consent yet for Adam Diallo.';

describe('choosing the audience', () => {
  it("attaches a file for one of the coach's groups", async () => {
    const group = buildGroup({ player: lea });
    mockList('GET /groups', [group]);
    await pickFiles(await openSessionFiles(), { file_name: 'a.pdf' });

    await sendToAudience('Julien Roche and Léa’s family');

    expect(await waitForBody('POST /attachments')).toEqual({
      session_id: session.id,
      audience: 'group',
      group_id: group.id,
      file_key: 'key:a.pdf',
    });
  });

  it('names the families who will see the file', async () => {
    await pickFiles(await openSessionFiles(), { kind: 'pdf' });

    expect(screen.getByText('The families of Adam, Chloé and Léa, and the staff')).toBeOnTheScreen();
  });

  it('preselects no audience', async () => {
    await pickFiles(await openSessionFiles(), { kind: 'pdf' });

    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('leaves out a file that is removed', async () => {
    const adapters = await openSessionFiles();
    await pickFiles(adapters, { file_name: 'a.pdf' }, { file_name: 'b.pdf' });

    fireEvent.press(screen.getByLabelText('Remove a.pdf'));
    await sendToAudience('Staff only');

    await waitFor(() => expect(adapters.uploadServer.chunks).toEqual(['b.pdf 0-999']));
  });

  it('opens a picked file before it is sent', async () => {
    const adapters = await openSessionFiles();
    await pickFiles(adapters, { file_name: 'a.pdf' });

    await pressText('a.pdf');

    expect(await screen.findByTestId('pdf-view')).toHaveProp('uri', adapters.fileSystem.listUris()[0]);
  });

  it('asks before discarding the picked files', async () => {
    const adapters = await openSessionFiles();
    await pickFiles(adapters, { kind: 'video' });

    fireEvent.press(screen.getByLabelText('Back'));

    expect(adapters.dialogs.confirm.mock.calls).toMatchObject([[{ title: 'Discard your changes?' }]]);
  });
});

describe('consent', () => {
  it('names the players without consent before a video goes to the families', async () => {
    await pickFiles(await openSessionFiles(), { kind: 'video' });

    await pressText('Families');

    expect(await screen.findByText(CONSENT_WARNING)).toBeOnTheScreen();
  });

  it('queues nothing unless the coach confirms', async () => {
    const adapters = await openSessionFiles();
    adapters.dialogs.confirm.mockResolvedValue(false);
    await pickFiles(adapters, { kind: 'image' });

    await sendToAudience('Families');

    await waitFor(() =>
      expect(adapters.dialogs.confirm.mock.calls).toMatchObject([[{ message: CONSENT_WARNING }]]),
    );
    expect(adapters.fileSystem.listUris('uploads/')).toEqual([]);
  });

  it.each([
    ['pdf', 'Families'],
    ['image', 'Staff only'],
  ])('asks nothing about a file of kind %s for %s', async (kind, audienceTitle) => {
    const adapters = await openSessionFiles();
    await pickFiles(adapters, { kind });

    await sendToAudience(audienceTitle);

    await waitFor(() => expect(listRequests('POST /attachments')).toHaveLength(1));
    expect(adapters.dialogs.confirm).not.toHaveBeenCalled();
  });

  it('disables the group of a player whose family refused pictures', async () => {
    mockList('GET /groups', [buildGroup({ player: chloe })]);

    await pickFiles(await openSessionFiles(), { kind: 'image' });

    expect(await screen.findByText('Chloé’s family has refused photos and videos')).toBeDisabled();
  });
});

describe('managing an attachment', () => {
  const attachment = buildAttachment({ session, created_by: coach.id });

  async function chooseAction(label) {
    await pressLabel('Actions for Match routine.pdf');
    await pressText(label);
  }

  it('lets the author change the audience', async () => {
    mockData(`PATCH /attachments/${attachment.id}`);
    await openSessionFiles([attachment]);
    await chooseAction('Change who sees it');

    await pressText('Staff only');
    await pressText('Save');

    expect(await waitForBody(`PATCH /attachments/${attachment.id}`)).toEqual({
      audience: 'staff',
      group_id: null,
    });
  });

  it('removes a deleted attachment from the list', async () => {
    mockData(`DELETE /attachments/${attachment.id}`);
    await openSessionFiles([attachment]);
    await screen.findByText('Match routine.pdf');
    mockList('GET /attachments', []);

    await chooseAction('Delete file');

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });

  it('offers another coach no action', async () => {
    await openSessionFiles([buildAttachment({ session })]);

    await screen.findByText('Match routine.pdf');

    expect(screen.queryByLabelText('Actions for Match routine.pdf')).toBeNull();
  });
});

describe('reaching attachments', () => {
  async function openFamilySheet(attachments) {
    mockData(`GET /sessions/${session.id}`, session);
    mockList('GET /attachments', attachments);
    await renderApp({ account: buildAccount({ players: [lea] }) });
    navigateTo('Schedule', { sessionId: session.id });
  }

  it("counts them on the roster's paperclip", async () => {
    await openSessionFiles([buildAttachment(), buildAttachment()]);

    navigateTo('Roster', { sessionId: session.id });

    expect(await screen.findByLabelText('Files, 2 attached')).toBeOnTheScreen();
  });

  it("shortens a long list in the family's session sheet", async () => {
    await openFamilySheet([buildAttachment(), buildAttachment(), buildAttachment()]);

    await pressText('See all 3 files');

    await waitForElementCount(() => screen.queryAllByText('Match routine.pdf'), 3);
  });

  it("lets a family delete a group's photo of its child", async () => {
    const file = buildFile({ kind: 'image' });
    const attachment = buildAttachment({ file, audience: 'group', player_id: lea.id });
    mockData(`DELETE /attachments/${attachment.id}`);
    await openFamilySheet([attachment]);
    await pressText('Backhand.jpg');

    await pressLabel('Delete file');

    expect(await screen.findByText('File deleted')).toBeOnTheScreen();
  });

  it("lists them on a specialist's group screen", async () => {
    const group = buildGroup();
    mockData(`GET /groups/${group.id}`, group);
    mockList('GET /attachments', [buildAttachment({ author_name: null })]);
    await renderApp({ account: buildAccount({ role: 'specialist' }) });

    navigateTo('Group', { groupId: group.id });

    expect(await screen.findByText('Match routine.pdf')).toBeOnTheScreen();
  });

  it("opens the session's files from a staff push", async () => {
    const notification = buildNotification({
      type: 'attachment_added',
      audience: 'staff',
      session_id: session.id,
    });
    mockData(`GET /sessions/${session.id}`, session);
    mockList('GET /attachments', [buildAttachment()]);

    await renderApp({ account: coach, launchPushData: buildPushData(coach, notification) });

    expect(await screen.findByText('Match routine.pdf')).toBeOnTheScreen();
  });
});

describe("a specialist's push about a session that their player has left", () => {
  it.each([
    ["lists the group's file", [buildAttachment({ audience: 'group' })], 'Match routine.pdf'],
    ['explains the loss of access once no file is left', [], 'No longer available'],
  ])('%s', async (_, attachments, expectedText) => {
    const account = buildAccount({ role: 'specialist' });
    const notification = buildNotification({
      type: 'attachment_added',
      audience: 'staff',
      session_id: session.id,
    });
    mockError(`GET /sessions/${session.id}`, 404, 'NOT_FOUND');
    mockList('GET /attachments', attachments);

    await renderApp({ account, launchPushData: buildPushData(account, notification) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
