/** A cell that cannot be read. `code` is one of the domain's `IMPORT_ERROR_CODES`. */
export class CellError extends Error {
  constructor(code) {
    super(code);
    this.code = code;
  }
}
