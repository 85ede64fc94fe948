// A paste that cannot be read. `needs` names the option that would settle it, if there is one.
export class PasteError extends Error {
  constructor(message, needs = null) {
    super(message);
    this.needs = needs;
  }
}

export function refuse(message, needs) {
  throw new PasteError(message, needs);
}
