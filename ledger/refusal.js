// A rule saying no. `code` names the message under `refusal` in the locale files.

export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

/** Runs a rule for a preview: gives `{ value }` or `{ refusal }` and does not throw the refusal. */
export function attempt(rule) {
  try {
    return { value: rule() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}
