// The sign-in codes that a server's console shows for an address, oldest first.
export const codesIn = (text, email) =>
  [...text.matchAll(/^Sign-in code for (.+): (\d{6})$/gm)]
    .filter(([, address]) => address === email.trim().toLowerCase())
    .map(([, , code]) => code);
