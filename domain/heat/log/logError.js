// A log that cannot be read. `needs` names the option that would settle it, if there is one.
export class LogError extends Error {
  constructor(message, needs = null) {
    super(message);
    this.needs = needs;
  }
}
