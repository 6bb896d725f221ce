import { create } from 'zustand';

/**
 * The import in progress, which its screens share: the `file` (`{ id, file_name, bytes }`) and the route's
 * `options`. A new `revision` makes the preview load again.
 */
export const useImportDraftStore = create(() => ({ file: null, options: {}, revision: 0 }));

/** Columns, sheets and orders describe one file, so only the class choices carry over to the next. */
export function setImportFile(file) {
  useImportDraftStore.setState(({ options }) => ({
    file,
    options: { class_choices: options.class_choices },
  }));
}

export function setImportOptions(changes) {
  useImportDraftStore.setState(({ options }) => ({ options: { ...options, ...changes } }));
}

function listOtherClassChoices(title) {
  const choices = useImportDraftStore.getState().options.class_choices ?? [];
  return choices.filter((choice) => choice.title !== title);
}

/** Empty `seriesIds` import the players of `title` without a class. */
export function chooseClassSeries(title, seriesIds) {
  setImportOptions({ class_choices: [...listOtherClassChoices(title), { title, series_ids: seriesIds }] });
}

/** A series that kept the file's `title` matches without a choice, which keeps the request's URL short. */
export function assignCreatedSeries(title, series) {
  if (series.title !== title) {
    chooseClassSeries(title, [series.id]);
    return;
  }
  setImportOptions({ class_choices: listOtherClassChoices(title) });
  refreshImportPreview();
}

export function refreshImportPreview() {
  useImportDraftStore.setState(({ revision }) => ({ revision: revision + 1 }));
}

export function clearImportDraft() {
  useImportDraftStore.setState(useImportDraftStore.getInitialState());
}
