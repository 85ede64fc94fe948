// On a phone, the app's root view hears every touch itself. See the web twin.
export const watchInput = () => () => {};
