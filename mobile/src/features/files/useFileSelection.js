import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { deleteLocalFiles } from '../../services/localFiles';
import { listRequiredPermissions, pickFiles } from './fileSources';

const IDLE_SELECTION = { status: 'idle' };

async function findDeniedPermission(permissions, names) {
  for (const name of names) {
    if (!(await permissions.requestPermission(name))) {
      return name;
    }
  }
  return null;
}

/**
 * The state of one opening of FilePickerSheet. `selection.status` is `idle`, `picking`, `failed`, `denied`
 * (with `permission` and `source`) or `refused` (with `refusals` and the accepted `files`).
 */
export function useFileSelection({ options, onPick, onCancel }) {
  const adapters = useAdapters();
  const [selection, setSelection] = useState(IDLE_SELECTION);
  const isClosedRef = useRef(false);
  const undeliveredFilesRef = useRef([]);

  useEffect(() => {
    isClosedRef.current = false;
    return () => {
      isClosedRef.current = true;
      deleteLocalFiles(adapters.fileSystem, undeliveredFilesRef.current);
    };
  }, [adapters]);

  function deliverFiles(files) {
    undeliveredFilesRef.current = undeliveredFilesRef.current.filter((file) => !files.includes(file));
    onPick(files);
  }

  function handleResult({ files, refusals }) {
    const pickedFiles = [...files, ...refusals.map((refusal) => refusal.file)];
    undeliveredFilesRef.current = [...undeliveredFilesRef.current, ...pickedFiles];
    if (isClosedRef.current) {
      deleteLocalFiles(adapters.fileSystem, pickedFiles);
    } else if (refusals.length > 0) {
      setSelection({ status: 'refused', files, refusals });
    } else if (files.length > 0) {
      deliverFiles(files);
    } else {
      setSelection(IDLE_SELECTION);
      onCancel();
    }
  }

  async function openSource(source, permissionNames = listRequiredPermissions(source)) {
    setSelection({ status: 'picking', source });
    try {
      const permission = await findDeniedPermission(adapters.permissions, permissionNames);
      if (permission) {
        setSelection({ status: 'denied', source, permission });
      } else {
        handleResult(await pickFiles(adapters.filePicker, source, options));
      }
    } catch {
      setSelection({ status: 'failed' });
    }
  }

  return { selection, openSource, deliverFiles };
}
