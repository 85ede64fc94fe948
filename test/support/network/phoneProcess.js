// Runs inside a machine of lan.js, does one thing that a phone would, and prints the result as JSON.
import { setTimeout as pause } from 'node:timers/promises';
import multicastDns from 'multicast-dns';
import { request } from './request.js';

const ASKS = 4;

async function recordsOf(name) {
  const mdns = multicastDns();
  const found = [];
  mdns.on('response', ({ answers, additionals }) => {
    found.push(...[...answers, ...additionals].filter((record) => record.name === name));
  });
  for (let n = 0; n < ASKS && found.length === 0; n++) {
    mdns.query(name, 'A');
    await pause(400);
  }
  mdns.destroy();
  return found;
}

async function resolve(name) {
  const records = (await recordsOf(name)).filter(({ type }) => type === 'A');
  return [...new Set(records.map(({ data }) => data))].sort();
}

async function requestByName(url, options) {
  const { hostname } = new URL(url);
  const [address] = hostname.endsWith('.local') ? await resolve(hostname) : [hostname];
  return address ? request(url, { address, ...JSON.parse(options) }) : { error: 'ENOTFOUND' };
}

const [action, ...given] = process.argv.slice(2);
console.log(JSON.stringify(await { recordsOf, resolve, request: requestByName }[action](...given)));
