/** An error whose `code` selects the text that the user sees. */
export class CodedError extends Error {
  name = 'CodedError';

  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
