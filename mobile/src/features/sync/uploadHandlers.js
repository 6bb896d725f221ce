/** The handler of each type of upload, with the members that `startUploadWorker` documents. */
export const UPLOAD_HANDLERS = {};
