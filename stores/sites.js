// Keeps a site's store open and syncing for as long as someone here has a session and a role in it.
import { loadWorkingCode } from './workingCode';

/** `onChange` is called when a site has opened, or failed to, or must be opened afresh. */
export function createSites({ onUser, onChange }) {
  // By site id: { opening, admitted }, and then its `site` or its `fault`.
  const entries = new Map();
  let everyone = [];
  let holderId = null;

  const working = () => everyone.filter(({ user, api }) => api && user.role);
  const workingIn = (siteId) =>
    working()
      .filter(({ user }) => user.siteId === siteId)
      .map(({ user, api }) => ({ userId: user.id, api }))
      .sort((a, b) => Number(b.userId === holderId) - Number(a.userId === holderId));

  function close(siteId) {
    entries.get(siteId)?.site?.stop();
    entries.delete(siteId);
  }

  function onAccessEnded(id) {
    const person = everyone.find(({ user }) => user.id === id);
    if (person) onUser({ ...person.user, role: null });
  }

  function open(siteId) {
    const entry = { admitted: new WeakSet() };
    const isCurrent = () => entries.get(siteId) === entry;
    function onDamage() {
      if (!isCurrent()) return;
      close(siteId);
      onChange();
    }
    const people = () => (isCurrent() ? workingIn(siteId) : []);
    entry.opening = loadWorkingCode()
      .then((code) => code.startSiteSync(siteId, { people, onUser, onAccessEnded, onDamage }))
      .then(
        (site) => (isCurrent() ? (entry.site = site) : site.stop()),
        (fault) => (entry.fault = fault),
      )
      .then(() => void (isCurrent() && onChange()));
    entries.set(siteId, entry);
  }

  function admitNewcomers() {
    for (const person of working()) {
      const { site, admitted } = entries.get(person.user.siteId);
      if (!site || admitted.has(person)) continue;
      admitted.add(person);
      // On a full device this fails, and the records can still be read.
      site.store.admit(person.user.id).catch(() => {});
      site.sync.run();
    }
  }

  async function turnAway(user) {
    await entries.get(user.siteId)?.opening;
    const { endAccess } = await loadWorkingCode();
    await endAccess(user, () => working().some((each) => each.user.id === user.id));
  }

  return {
    /** `people` are { user, api }, and each is replaced when either changes. */
    serve(people, holder) {
      const news = people.filter((person) => !everyone.includes(person));
      [everyone, holderId] = [people, holder];
      const wanted = new Set(working().map(({ user }) => user.siteId));
      for (const siteId of [...entries.keys()]) if (!wanted.has(siteId)) close(siteId);
      for (const siteId of wanted) if (!entries.has(siteId)) open(siteId);
      admitNewcomers();
      // Whether or not this device saw the role go, it may hold the site's records.
      for (const { user } of news) if (!user.role && user.siteId) turnAway(user).catch(() => {});
      return Promise.all([...entries.values()].map(({ opening }) => opening));
    },

    /** { site } or { fault }, and neither while it opens or for someone with no role. */
    of: (user) => (user?.role && entries.get(user.siteId)) || {},

    retry() {
      for (const [siteId, { fault }] of [...entries]) if (fault) close(siteId);
      return onChange();
    },
  };
}
