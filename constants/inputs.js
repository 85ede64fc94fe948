// Keyboard settings for text that must arrive exactly as typed.
export const EMAIL_INPUT = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };
export const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false };
