// Opens a site's store on this device. Everyone who signs in to that site here shares it.
import { getRandomValues } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { v7 } from 'uuid';
import { keep, readKept } from '../device/deviceStorage';
import { inPlainWords } from '../store/faults.js';
import { openStore } from '../store/openStore.js';
import { rescueStore } from '../store/rescue.js';
import { openSqlite } from './openSqlite';

const opened = new Map();

export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });

// A site's id is random, so it names the server too, and unsent work survives a change of address.
const siteName = (siteId) => `site-${siteId.replace(/\W/g, '')}`;
const fileOf = (name, rebuilds) => `${name}${rebuilds ? `-${rebuilds}` : ''}.db`;
const removeFile = (file) => deleteDatabaseAsync(file).catch(() => {});

// The damaged file stays in use until the new one is whole, so an interruption loses nothing.
async function rebuild(name, damaged) {
  const rebuilds = readKept(name) ?? 0;
  await removeFile(fileOf(name, rebuilds + 1));
  const fresh = await openSqlite(fileOf(name, rebuilds + 1));
  await rescueStore(damaged, fresh).finally(() => fresh.closeAsync());
  keep(name, rebuilds + 1);
  await damaged.closeAsync().catch(() => {});
  await removeFile(fileOf(name, rebuilds));
}

async function openFile(name, site) {
  const sqlite = await openSqlite(fileOf(name, readKept(name)));
  Object.assign(site, { sqlite, damaged: false });
  let store = null;
  function onDamage() {
    if (site.damaged || site.sqlite !== sqlite) return;
    site.damaged = true;
    if (!store) return;
    site.opening = null;
    site.onDamage?.();
  }
  return (store = await openStore(sqlite, { newId, onDamage }));
}

async function open(name, site) {
  if (!site.damaged) {
    const store = await openFile(name, site).catch((error) =>
      site.damaged ? null : Promise.reject(error),
    );
    if (store) return store;
  }
  await rebuild(name, site.sqlite);
  return openFile(name, site);
}

/** After `onDamage` is called, the store is past using, and opening it again rebuilds it. */
export function openSiteStore(siteId, onDamage) {
  const site = opened.get(siteId) ?? opened.set(siteId, {}).get(siteId);
  if (onDamage) site.onDamage = onDamage;
  site.opening ??= open(siteName(siteId), site).catch((error) => {
    site.opening = null;
    throw inPlainWords(error);
  });
  return site.opening;
}
