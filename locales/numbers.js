// Why a typed number was refused.
export const numberWords = {
  blank: 'Required',
  notANumber: (text) => `"${text}" is not a number`,
  ambiguous: (text, small, large) =>
    `"${text}" could be ${small} or ${large}. Type the one you mean.`,
};
