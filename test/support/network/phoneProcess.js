// Runs inside a machine of lan.js, does one thing that a phone would, and prints the result as JSON.
import { setTimeout as pause } from 'node:timers/promises';
import multicastDns from 'multicast-dns';
import { request } from './request.js';

const ASKS = 4;

async function resolve(name) {
  const mdns = multicastDns();
  const found = new Set();
  mdns.on('response', ({ answers }) => {
    for (const one of answers) if (one.name === name && one.type === 'A') found.add(one.data);
  });
  for (let n = 0; n < ASKS && found.size === 0; n++) {
    mdns.query(name, 'A');
    await pause(400);
  }
  mdns.destroy();
  return [...found].sort();
}

async function requestByName(url, options) {
  const { hostname } = new URL(url);
  const [address] = hostname.endsWith('.local') ? await resolve(hostname) : [hostname];
  return address ? request(url, { address, ...JSON.parse(options) }) : { error: 'ENOTFOUND' };
}

const [action, ...given] = process.argv.slice(2);
console.log(JSON.stringify(await { resolve, request: requestByName }[action](...given)));
