import { waitFor } from '@testing-library/react-native';
import { mockList } from '../../../test/apiMock';
import { buildPlayer } from '../../../test/records';
import { renderScreen } from '../../../test/renderScreen';
import { useAccountStore } from '../../services/accountStore';
import { persistCache } from '../../services/cachePersistence';
import { listCachedRecords } from '../../services/queryClient';
import { readJson } from '../../services/storage';
import { useDueCertificates } from './hooks';

function CertificateLoader() {
  useDueCertificates();
  return null;
}

it('never stores the list of due medical certificates', async () => {
  mockList('GET /overview/certificates', [
    { ...buildPlayer(), status: 'expired', valid_until: '2027-01-02' },
  ]);
  useAccountStore.setState({ account: { id: 'manager' } });
  renderScreen(<CertificateLoader />);
  await waitFor(() => expect(listCachedRecords(['overview'])).toHaveLength(1));

  await persistCache();

  expect((await readJson('cache:manager')).queries).toEqual([]);
});
