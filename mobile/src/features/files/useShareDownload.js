import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext';
import { showErrorToast } from '../../components/toast';
import { useAccountStore } from '../../services/accountStore';
import { apiClient } from '../../services/apiClient';
import { DeviceError } from '../../services/DeviceError';
import { deleteLocalFiles } from '../../services/localFiles';

/**
 * `shareDownload({ url, params?, file_name, mime })` streams the response of the API route `url` to a
 * temporary file, then opens the share sheet. A failure shows in a toast.
 */
export function useShareDownload() {
  const { fileSystem, sharing } = useAdapters();

  async function downloadFile({ url, params }) {
    const headers = { Authorization: `Bearer ${useAccountStore.getState().token}` };
    try {
      return await fileSystem.downloadTemporaryFile(apiClient.getUri({ url, params }), { headers });
    } catch (cause) {
      throw new DeviceError('FILE_LOAD_FAILED', `Cannot download ${url}`, { cause });
    }
  }

  const download = useMutation({ mutationFn: downloadFile, onError: showErrorToast });

  async function shareFile(file) {
    await sharing.shareFile(file).catch(showErrorToast);
    await deleteLocalFiles(fileSystem, [file]);
  }

  function shareDownload({ url, params, file_name, mime }) {
    // This callback does not run after an unmount, so the sheet never opens over another screen.
    download.mutate({ url, params }, { onSuccess: (uri) => shareFile({ uri, file_name, mime }) });
  }

  return { shareDownload, isDownloading: download.isPending };
}
