import { useEffect } from 'react';
import { clearImportDraft, useImportDraftStore } from '../../features/imports/draft';
import { useSaveImport } from '../../features/imports/hooks';
import { ImportIntroduction } from '../../features/imports/ImportIntroduction';
import { ImportOutcome } from '../../features/imports/ImportOutcome';
import { ImportPreview } from '../../features/imports/ImportPreview';

export function PlayerImportScreen() {
  const hasFile = useImportDraftStore((draft) => draft.file !== null);
  const saveMutation = useSaveImport();
  useEffect(() => clearImportDraft, []);

  if (saveMutation.isSuccess) return <ImportOutcome result={saveMutation.data} />;
  return hasFile ? <ImportPreview saveMutation={saveMutation} /> : <ImportIntroduction />;
}
