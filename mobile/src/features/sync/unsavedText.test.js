import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { mockError } from '../../../test/apiMock';
import { typeAndBlur, typeText } from '../../../test/fields';
import { mockThread, renderThread } from '../../../test/messages';
import { pressLabel, pressText } from '../../../test/press';
import { mockAssessmentRoutes, renderAssessmentEditor, SUMMARY_LABEL } from '../../../test/reviews';
import { countUnsentChanges } from './queueHandlers';

describe('a refused assessment', () => {
  async function renderRefusedEdit() {
    const { adapters } = await renderAssessmentEditor();
    mockError('POST /assessments', 403, 'FORBIDDEN');
    await typeAndBlur(SUMMARY_LABEL, 'Good quarter');
    await screen.findByText(/A review for October – December 2026 wasn’t saved/);
    return adapters;
  }

  it('stays in the editor', async () => {
    await renderRefusedEdit();

    expect(screen.getByLabelText(SUMMARY_LABEL)).toHaveDisplayValue('Good quarter');
  });

  it('can be copied', async () => {
    await renderRefusedEdit();

    await pressText('Copy text');

    await screen.findByText('Text copied');
    expect(setStringAsync).toHaveBeenLastCalledWith('Overall assessment\nGood quarter');
  });

  it.each([
    ['on Retry', () => pressText('Retry')],
    ['with the next edit', () => typeAndBlur('Tactics', 'Bolder')],
  ])('is saved %s', async (_description, saveAgain) => {
    await renderRefusedEdit();
    const server = mockAssessmentRoutes();

    await saveAgain();

    await screen.findByText('Draft saved, hidden from the family');
    expect(server.assessment.content.summary).toBe('Good quarter');
  });

  it.each([
    [false, 'Good quarter'],
    [true, ''],
  ])('after a dismissal with the confirmation %s, reads %j', async (isConfirmed, expectedText) => {
    const { dialogs } = await renderRefusedEdit();
    dialogs.confirm.mockResolvedValue(isConfirmed);

    await pressLabel('Dismiss');

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByLabelText(SUMMARY_LABEL)).toHaveDisplayValue(expectedText));
  });
});

describe('a message to a thread that the account has lost', () => {
  it('can be copied', async () => {
    const server = mockThread();
    await renderThread(server);
    mockError(`POST ${server.path}/messages`, 404, 'NOT_FOUND');
    await typeText('Message', 'See you on Wednesday');
    await pressLabel('Send');

    await pressText('Copy text');

    await screen.findByText('Text copied');
    expect(setStringAsync).toHaveBeenLastCalledWith('See you on Wednesday');
  });
});

it('counts no read receipt as an unsent change', () => {
  const items = [{ type: 'announcementReceipt' }, { type: 'message' }, { type: 'readPosition' }];

  expect(countUnsentChanges({ items })).toBe(1);
});
