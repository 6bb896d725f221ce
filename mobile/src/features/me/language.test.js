import '../../../test/resetState';
import { i18n, setLanguage } from '../../i18n';
import { retryConnection } from '../../services/connectivity';
import { selectLanguage, startDeviceLanguageWatch } from './language';

// The test device's language is English.
async function resumeApp() {
  const stopWatch = startDeviceLanguageWatch();
  retryConnection();
  await jest.advanceTimersByTimeAsync(0);
  stopWatch();
}

it('follows a change of the device’s language', async () => {
  await setLanguage('fr');

  await resumeApp();

  expect(i18n.language).toBe('en');
});

it('keeps the language that the user selected', async () => {
  selectLanguage('fr');

  await resumeApp();

  expect(i18n.language).toBe('fr');
});
