/** Something that the developer has to start, set or grant. Its message is the whole story. */
export class SetupError extends Error {
  override stack = this.message;
}
