/** A failure of the phone's storage or pickers. `code` is a key of the `errors` translations. */
export class DeviceError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'DeviceError';
    this.code = code;
  }
}
