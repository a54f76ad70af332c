/** A deliberate rejection. `reason` is for code; `message` and `detail` are shown to the user. */
export class RefusalError extends Error {
  constructor(reason, message, detail = null) {
    super(message);
    this.name = 'RefusalError';
    this.reason = reason;
    this.detail = detail;
  }
}
