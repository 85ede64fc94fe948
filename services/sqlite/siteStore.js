// Opens a site's store on this device. Everyone who signs in to that site here shares it.
import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';
import { openSqlite } from './openSqlite';
import { openStore } from '../store/openStore.js';

const opened = new Map();

export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });

// A site's id is random, so it names the server too, and unsent work survives a change of address.
export function openSiteStore(siteId) {
  if (!opened.has(siteId)) {
    const opening = openSqlite(`site-${siteId.replace(/\W/g, '')}.db`).then((sqlite) =>
      openStore(sqlite, { newId }),
    );
    opening.catch(() => opened.delete(siteId));
    opened.set(siteId, opening);
  }
  return opened.get(siteId);
}
