// The phone app is on the home screen already. See the web twin.
export const PHONE_IN_BROWSER = null;
export const watchInstallOffer = () => {};
