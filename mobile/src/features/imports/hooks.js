import { BYTES_PER_MB, MAX_IMPORT_SIZE_MB } from '@tamis/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAdapters } from '../../adapters/AdaptersContext';
import { MEMORY_ONLY_QUERY_META } from '../../services/cachePersistence';
import { DeviceError } from '../../services/DeviceError';
import { deleteLocalFiles } from '../../services/localFiles';
import { invalidateQueries } from '../../services/queryClient';
import { postImport } from './api';
import { refreshImportPreview, setImportFile, useImportDraftStore } from './draft';

async function readSpreadsheet(fileSystem, { uri, kind, file_name, size_bytes }) {
  // Only a photo, a recording or a PDF has a kind.
  if (kind) {
    throw new DeviceError('SPREADSHEET_UNSUPPORTED', `${file_name} has the kind ${kind}`);
  }
  if (size_bytes > MAX_IMPORT_SIZE_MB * BYTES_PER_MB) {
    throw new DeviceError('SPREADSHEET_TOO_LARGE', `${file_name} has ${size_bytes} bytes`);
  }
  if (!size_bytes) {
    throw new DeviceError('IMPORT_EMPTY', `${file_name} is empty`);
  }
  return { id: randomUUID(), file_name, bytes: await fileSystem.readChunk(uri, 0, size_bytes) };
}

/** `chooseFile()` opens the document picker. The file is kept in memory only. */
export function useFileChoice() {
  const { filePicker, fileSystem } = useAdapters();

  async function pickFile() {
    const [asset] = await filePicker.openDocuments({ kinds: ['spreadsheet'], isMultiple: false });
    if (!asset) return null;
    const localFile = await filePicker.prepareFile(asset);
    return readSpreadsheet(fileSystem, localFile).finally(() => deleteLocalFiles(fileSystem, [localFile]));
  }

  const { mutate, isPending, error, reset } = useMutation({ mutationFn: pickFile, gcTime: 0 });

  function chooseFile() {
    mutate(undefined, { onSuccess: (file) => file && setImportFile(file) });
  }

  return { chooseFile, isChoosing: isPending, error, clearError: reset };
}

/** Queries the dry run of the draft. */
export function useImportPreview() {
  const { file, options, revision } = useImportDraftStore();
  return useQuery({
    queryKey: ['import-preview', file?.id, options, revision],
    queryFn: ({ signal }) => postImport(file.bytes, { ...options, dry_run: true }, signal),
    enabled: file !== null,
    placeholderData: (preview, previousQuery) =>
      previousQuery?.queryKey[1] === file?.id ? preview : undefined,
    // Each fetch uploads the file, and the rows must not change while the admin reads them.
    staleTime: 'static',
    gcTime: 0,
    networkMode: 'always',
    retry: false,
    retryOnMount: false,
    structuralSharing: false,
    meta: MEMORY_ONLY_QUERY_META,
  });
}

/** Saves the draft, provided that the result is still the preview with the given checksum. */
export function useSaveImport() {
  const { file, options } = useImportDraftStore();
  return useMutation({
    mutationFn: (checksum) => postImport(file.bytes, { ...options, checksum, dry_run: false }),
    gcTime: 0,
    onError: (error) => error.code === 'IMPORT_OUTDATED' && refreshImportPreview(),
    // After a lost response, the import may have been saved too.
    onSettled: () => {
      invalidateQueries();
    },
  });
}
