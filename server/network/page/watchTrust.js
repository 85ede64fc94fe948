// Runs in the set-up page. A request over HTTPS succeeds only once the phone trusts the root.
const { byName, byAddress, device } = document.querySelector('main').dataset;
// A name is often slow at first, and the address is much the worse way in.
const MISSES_BEFORE_ADDRESS = 3;

// An iPad calls itself a Mac, and a large Android tablet calls itself Linux.
if (device === 'computer' && navigator.maxTouchPoints > 1 && !location.search) {
  if (/Macintosh/.test(navigator.userAgent)) location.replace('?for=iphone');
  if (/X11; Linux/.test(navigator.userAgent)) location.replace('?for=android');
}

const answers = (origin) =>
  fetch(`${origin}/health`, { mode: 'no-cors', signal: AbortSignal.timeout(6000) }).then(
    () => true,
    () => false,
  );

function show(id) {
  for (const section of document.querySelectorAll('section')) section.hidden = section.id !== id;
}

async function watch(misses) {
  if (await answers(byName)) {
    show('trusted');
    // The app itself shows how to put it on the home screen.
    return location.replace(`${byName}/app/`);
  }
  const missed = (await answers(byAddress)) ? misses + 1 : 0;
  show(missed >= MISSES_BEFORE_ADDRESS ? 'nameless' : 'untrusted');
  setTimeout(watch, 1500, missed);
}

watch(0);
