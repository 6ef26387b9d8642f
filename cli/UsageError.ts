/** The command was called wrongly, and nothing was done. */
export class UsageError extends Error {}
