// A "no" from the rules. It carries its HTTP status, so phone and server report it alike.
export class Refusal extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.extra = extra;
  }

  get body() {
    return { code: this.code, message: this.message, ...this.extra };
  }
}
