import { screen } from '@testing-library/react-native';
import { mockData, mockList, mockRoute } from './apiMock';
import { pressText } from './press';
import { buildAccount, buildAttachment, buildFile, buildPlayer, buildSession } from './records';
import { navigateTo, renderApp } from './renderApp';
import { mockUploadRoutes } from './uploadMock';

export const coach = buildAccount({ role: 'coach', display_name: 'Julien Roche' });
export const lea = buildPlayer({ media_consent: 'given' });
export const chloe = buildPlayer({ first_name: 'Chloé', last_name: 'Fabre', media_consent: 'refused' });
const adam = buildPlayer({ first_name: 'Adam', last_name: 'Diallo', media_consent: 'unanswered' });
export const session = buildSession({ players: [adam, chloe, lea] });

function mockAttachmentCreation() {
  mockRoute('POST /attachments').reply(({ data }) => {
    const { file_key, ...fields } = JSON.parse(data);
    const attachment = buildAttachment({ ...fields, file: buildFile({ key: file_key }) });
    mockList('GET /attachments', [attachment]);
    return [201, { data: attachment }];
  });
}

/** Opens the files of `session` as `coach`. Resolves to the adapters and the `uploadServer`. */
export async function openSessionFiles(attachments = []) {
  const uploadServer = mockUploadRoutes();
  mockData(`GET /sessions/${session.id}`, session);
  mockList('GET /attachments', attachments);
  mockAttachmentCreation();
  const adapters = await renderApp({ account: coach });
  navigateTo('SessionAttachments', { sessionId: session.id });
  await screen.findByLabelText('Add a file');
  return { ...adapters, uploadServer };
}

/** Picks `assets` and waits for the audience form. */
export async function pickFiles({ filePicker }, ...assets) {
  filePicker.selectFiles(...assets);
  await pressText('Add a file');
  await pressText('Browse files');
  await screen.findByText('Staff only');
}

export async function sendToAudience(audienceTitle) {
  await pressText(audienceTitle);
  await pressText('Send');
}
