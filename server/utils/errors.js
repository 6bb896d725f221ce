/** A refusal that the API reports to its client. `code` is one of the domain's `ERROR_CODES`. */
export class HttpError extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** A start-up or command failure that the operator can fix; printed without a stack trace. */
export class OperatorError extends Error {}

/** Returns the 422 error for a `field` that fails a check outside its schema, with Joi's shape of `details`. */
export function createValidationError(field, message, type = 'any.invalid') {
  return new HttpError(422, 'VALIDATION_FAILED', message, [{ field, type, message }]);
}

/** Returns `record`, or answers 404. A record hidden by a policy looks the same as a missing one. */
export function requireRecord(record, description) {
  if (!record) {
    throw new HttpError(404, 'NOT_FOUND', `${description} was not found`);
  }
  return record;
}

/** Answers 409 unless the caller has seen the current `version` of `record`. */
export function assertCurrentVersion(record, version) {
  if (version !== record.version) {
    throw new HttpError(
      409,
      'EDIT_CONFLICT',
      `Record ${record.id} is at version ${record.version}, not ${version}`,
    );
  }
}

/** Returns `records`, or answers 404 unless they hold each of `ids`. */
export function requireRecords(records, ids, recordName) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const id of ids) {
    requireRecord(recordsById.get(id), `${recordName} ${id}`);
  }
  return records;
}
