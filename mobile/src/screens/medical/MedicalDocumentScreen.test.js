import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { listRequests, mockData, mockError, mockList } from '../../../test/apiMock';
import { setOnline } from '../../../test/device';
import {
  buildMedicalDocument,
  buildMedicalReader,
  buildRestrictedDocument,
  mockMedicalDocuments,
  renderMedicalSection,
} from '../../../test/medical';
import { pressLabel, pressText } from '../../../test/press';
import { navigateTo, restartApp } from '../../../test/renderApp';
import { persistCache } from '../../services/cachePersistence';

async function renderDocument(document, role) {
  mockMedicalDocuments(document);
  const adapters = await renderMedicalSection(role);
  await pressText('Medical certificate');
  return adapters;
}

async function renderPdfViewer() {
  const adapters = await renderDocument(buildMedicalDocument());
  await pressText('asthma.pdf');
  await screen.findByTestId('pdf-view');
  return adapters;
}

describe('the section', () => {
  it.each([
    [{ valid_until: '2027-08-31' }, 'Valid', 'Valid until 31 Aug 2027'],
    [{ valid_until: '2027-02-12' }, 'Expiring', 'Expires on 12 Feb 2027'],
    [{ valid_until: '2027-01-12' }, 'Expired', 'Expired on 12 Jan 2027'],
    [{ valid_until: '2027-01-12', is_replaced: true }, 'Replaced', 'Expired on 12 Jan 2027'],
  ])('shows %o as %s', async (fields, expectedBadge, expectedValidity) => {
    mockMedicalDocuments(buildMedicalDocument(fields));

    await renderMedicalSection();

    expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
    expect(screen.getByText(expectedValidity)).toBeOnTheScreen();
  });

  it('asks the family to renew an expiring certificate', async () => {
    mockMedicalDocuments(buildRestrictedDocument({ valid_until: '2027-01-20' }));

    await renderMedicalSection();

    expect(await screen.findByText('Add the new certificate')).toBeOnTheScreen();
  });

  it('offers a coach no upload', async () => {
    await renderMedicalSection('coach');

    expect(await screen.findByText('No medical documents yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add a medical document')).not.toBeOnTheScreen();
  });
});

describe('a restricted document', () => {
  it('explains why it does not open', async () => {
    await renderDocument(buildRestrictedDocument(), 'coach');

    expect(await screen.findByText('Named readers only')).toBeOnTheScreen();
    expect(screen.queryByText('Open document')).not.toBeOnTheScreen();
  });

  it('does not suggest asking an uploader who has left', async () => {
    await renderDocument(buildRestrictedDocument({ can_delete: true }));

    await screen.findByText('Named readers only');
    expect(screen.queryByText(/ask them/)).not.toBeOnTheScreen();
  });

  it('can be deleted once its uploader has left', async () => {
    await renderDocument(buildRestrictedDocument({ can_delete: true }));

    expect(await screen.findByText(/the person who added it no longer has access/)).toBeOnTheScreen();
  });
});

describe('a readable document', () => {
  it('tells the uploader who opened it and when', async () => {
    const opened_at = dayjs('2027-01-04T14:05').toISOString();
    mockList('GET /medical/first/openings', [
      { id: 'opening', account_id: null, display_name: null, opened_at },
    ]);

    await renderDocument(buildMedicalDocument());

    expect(await screen.findByText('4 Jan 2027 at 14:05')).toBeOnTheScreen();
    expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  });

  it('marks a reader who has lost access', async () => {
    await renderDocument(buildMedicalDocument({ otherReaders: [buildMedicalReader({ has_access: false })] }));

    expect(await screen.findByText('No access at the moment')).toBeOnTheScreen();
  });

  it("gives another reader none of the uploader's controls", async () => {
    await renderDocument(buildMedicalDocument({ can_delete: false }), 'specialist');

    await screen.findByText('Who can open it');

    expect(screen.queryByText(/^(Change|Who opened it|Delete document)$/)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Edit document')).not.toBeOnTheScreen();
  });

  it('warns another reader that the uploader sees each opening', async () => {
    await renderDocument(buildMedicalDocument({ can_delete: false }), 'specialist');

    await screen.findByText('Who can open it');

    expect(screen.getByText('Claire Martin can see when you open it.')).toBeOnTheScreen();
  });

  it('leaves the list once deleted', async () => {
    await renderDocument(buildMedicalDocument());
    mockData('DELETE /medical/first');
    mockMedicalDocuments();

    await pressText('Delete document');

    expect(await screen.findByText('Add the medical certificate')).toBeOnTheScreen();
  });

  it('is kept unless the deletion is confirmed', async () => {
    const { dialogs } = await renderDocument(buildMedicalDocument());
    dialogs.confirm.mockResolvedValue(false);

    await pressText('Delete document');

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
    expect(listRequests('DELETE /medical/first')).toEqual([]);
  });
});

describe('the viewer', () => {
  it('closes when the account is no longer a reader', async () => {
    const { realtime } = await renderPdfViewer();
    mockMedicalDocuments(buildRestrictedDocument());

    act(() => realtime.emitEvent('medical.changed'));

    expect(await screen.findByText('Named readers only')).toBeOnTheScreen();
  });

  it('closes when the document is deleted', async () => {
    const { realtime } = await renderPdfViewer();
    mockError('GET /medical/first', 404, 'NOT_FOUND');

    act(() => realtime.emitEvent('medical.changed'));

    expect(await screen.findByText(/has been removed/)).toBeOnTheScreen();
  });
});

describe('the phone', () => {
  it("keeps the viewer's copy of a PDF only while it is open", async () => {
    const { fileSystem } = await renderPdfViewer();
    expect(fileSystem.listUris('temporary/')).toHaveLength(1);

    await pressLabel('Back');

    await waitFor(() => expect(fileSystem.listUris()).toEqual([]));
  });

  it('does not cache a photo', async () => {
    await renderDocument(
      buildMedicalDocument({ file: { kind: 'image', file_name: 'a.jpg', size_bytes: 1 } }),
    );

    await pressText('Open document');

    expect(await screen.findByLabelText('Medical certificate')).toHaveProp('cachePolicy', 'none');
  });

  it('stores the player but nothing of an opened document', async () => {
    await renderPdfViewer();

    await act(persistCache);

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).toContain('birth_date');
    expect(storedText).not.toMatch(/medical|certificate|asthma|Vincent|\/signed/i);
  });

  it('explains why it lists no document after an offline restart', async () => {
    const adapters = await renderDocument(buildMedicalDocument());
    await screen.findByText('asthma.pdf');
    setOnline(false);

    await restartApp(adapters);
    navigateTo('Profile');

    expect(await screen.findByText(/never saved on your phone/)).toBeOnTheScreen();
  });
});
