/** A fault in the machine's set-up. Its message is one line that states the remedy. */
export class SetupError extends Error {
  override name = 'SetupError';
}
