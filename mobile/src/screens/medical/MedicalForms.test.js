import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { setOnline } from '../../../test/device';
import {
  buildMedicalDocument,
  buildMedicalReader,
  mockMedicalDocuments,
  renderMedicalSection,
} from '../../../test/medical';
import { pressLabel, pressText } from '../../../test/press';
import { listRequestBodies } from '../../../test/requests';
import { mockUploadRoutes } from '../../../test/uploadMock';
import { persistCache } from '../../services/cachePersistence';

const OSTEOPATH = buildMedicalReader();

async function selectOsteopath() {
  mockList('GET /medical/eligible-readers', [OSTEOPATH]);
  await pressText('Add people');
  await pressText('Vincent Aubert');
  await pressText('Done');
}

async function pickValidUntil(date) {
  await pressLabel('Valid until');
  fireEvent.changeText(screen.getByTestId('date-time-picker'), `${date}T12:00`);
}

describe('adding a document', () => {
  /** `POST /medical` refuses the readers of `ineligibleIds`. */
  function mockCreation(ineligibleIds = []) {
    mockRoute('POST /medical').reply(({ data }) => {
      const { reader_ids } = JSON.parse(data);
      if (reader_ids.some((id) => ineligibleIds.includes(id))) {
        return [409, { code: 'READER_NOT_ELIGIBLE', details: { reader_ids: ineligibleIds } }];
      }
      const document = buildMedicalDocument({
        otherReaders: reader_ids.map((id) => buildMedicalReader({ id })),
      });
      mockMedicalDocuments(document);
      return [201, { data: document }];
    });
  }

  async function renderForm() {
    mockUploadRoutes();
    mockCreation();
    const adapters = await renderMedicalSection();
    await pressText('Add the medical certificate');
    return adapters;
  }

  async function renderFormWithPhoto() {
    const adapters = await renderForm();
    adapters.filePicker.selectFiles({ kind: 'image', file_name: 'asthma.jpg' });
    await pressText('Add a PDF or a photo');
    await pressText('Choose from the library');
    await screen.findByText('asthma.jpg');
    return adapters;
  }

  it('sends the file with its date and the named readers', async () => {
    await renderFormWithPhoto();
    await pickValidUntil('2027-08-31');
    await selectOsteopath();

    await pressText('Add document');

    await screen.findByText('Document added');
    expect(listRequestBodies('POST /medical')).toEqual([
      {
        player_id: 'lea',
        kind: 'certificate',
        file_key: 'key:asthma.jpg',
        valid_until: '2027-08-31',
        reader_ids: ['vincent'],
      },
    ]);
  });

  it('preselects the uploader alone, who cannot be removed', async () => {
    await renderForm();

    expect(await screen.findByText('Only you can open it.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Remove/)).not.toBeOnTheScreen();
  });

  it('requires a file', async () => {
    await renderForm();

    await pressText('Add document');

    expect(await screen.findByText('Add the PDF, or a photo of the paper.')).toBeOnTheScreen();
  });

  it('reports that a reader who lost access meanwhile was left out', async () => {
    await renderFormWithPhoto();
    await selectOsteopath();
    mockCreation(['vincent']);

    await pressText('Add document');

    expect(await screen.findByText(/without the people who no longer follow/)).toBeOnTheScreen();
  });

  it('shows no thumbnail of the picked photo', async () => {
    await renderFormWithPhoto();

    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  it('deletes the local copies once the file is sent', async () => {
    const { fileSystem } = await renderFormWithPhoto();

    await pressText('Add document');

    await screen.findByText('Valid until 31 Aug 2027');
    await waitFor(() => expect(fileSystem.listUris()).toEqual([]));
  });

  it("deletes the picker's copy when the form is discarded", async () => {
    const { fileSystem } = await renderFormWithPhoto();
    expect(fileSystem.listUris()).toHaveLength(1);

    await pressLabel('Back');

    await waitFor(() => expect(fileSystem.listUris()).toEqual([]));
  });

  it('stores nothing medical while the upload waits for a connection', async () => {
    await renderFormWithPhoto();
    await selectOsteopath();
    setOnline(false);

    await pressText('Add document');

    await screen.findByText('Waiting for a connection');
    await act(persistCache);
    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).not.toMatch(/medical|certificate|asthma|vincent/i);
  });
});

describe('editing a document', () => {
  async function renderEditForm(document = buildMedicalDocument()) {
    mockMedicalDocuments(document);
    await renderMedicalSection();
    await pressText('Medical certificate');
    await pressLabel('Edit document');
  }

  it('shows the corrected date', async () => {
    await renderEditForm();
    mockData('PATCH /medical/first', buildMedicalDocument({ valid_until: '2027-09-30' }));
    await pickValidUntil('2027-09-30');

    await pressText('Save');

    expect(await screen.findByText('Valid until 30 Sep 2027')).toBeOnTheScreen();
  });

  it('sends only the corrected date', async () => {
    await renderEditForm();
    mockData('PATCH /medical/first', buildMedicalDocument({ valid_until: '2027-09-30' }));
    await pickValidUntil('2027-09-30');

    await pressText('Save');

    await screen.findByText('Valid until 30 Sep 2027');
    expect(listRequestBodies('PATCH /medical/first')).toEqual([{ valid_until: '2027-09-30' }]);
  });

  it('removes a reader', async () => {
    await renderEditForm();
    mockData('PATCH /medical/first', buildMedicalDocument({ otherReaders: [] }));
    await pressLabel('Remove Vincent Aubert');

    await pressText('Save');

    await screen.findByText('Document updated');
    expect(listRequestBodies('PATCH /medical/first')).toEqual([{ reader_ids: [] }]);
  });

  it('keeps the chosen readers when the server refuses one', async () => {
    await renderEditForm(buildMedicalDocument({ otherReaders: [] }));
    mockError('PATCH /medical/first', 409, 'READER_NOT_ELIGIBLE');
    await selectOsteopath();

    await pressText('Save');

    expect(await screen.findByText(/no longer follows this player/)).toBeOnTheScreen();
    expect(screen.getByText('Only you and Vincent Aubert can open it.')).toBeOnTheScreen();
  });
});
