// Whether this is a phone's browser, from which the app can be put on the home screen.
function kindOfPhone() {
  const { userAgent, maxTouchPoints } = navigator;
  // An iPad calls itself a Macintosh.
  if (/iPhone|iPad|Macintosh/.test(userAgent) && maxTouchPoints > 0) return 'apple';
  return /Android/.test(userAgent) ? 'android' : null;
}

const onHomeScreen = navigator.standalone || !window.matchMedia('(display-mode: browser)').matches;

/** 'apple' or 'android'; null at a desk. */
export const KIND_OF_PHONE = kindOfPhone();

/** The same, but null in the home-screen app itself. */
export const PHONE_IN_BROWSER = onHomeScreen ? null : KIND_OF_PHONE;

/** Gives `onOffer` a function that installs the app, where the browser allows one, and later null. */
export function watchInstallOffer(onOffer) {
  window.addEventListener('beforeinstallprompt', (offer) => {
    // Chrome's own bar would lie over a screen's main button.
    if (PHONE_IN_BROWSER) offer.preventDefault();
    onOffer(async () => {
      // An offer works once.
      onOffer(null);
      return (await offer.prompt()).outcome === 'accepted';
    });
  });
}
