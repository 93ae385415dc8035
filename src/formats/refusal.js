export const MAX_FILE_BYTES = 5 * 1024 * 1024;

// Why a file cannot be imported. `reason` is 'tooLarge', 'noNotes', 'notMusic' or 'damaged';
// the message is for developers.
export class Refusal extends Error {
  constructor(reason, message = reason, options) {
    super(message, options);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

export const damaged = (message, options) => new Refusal('damaged', message, options);
