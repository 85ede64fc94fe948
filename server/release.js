// This installation's version, and where its web build lies.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const inPackage = (name) => fileURLToPath(new URL(`../${name}`, import.meta.url));

export const VERSION = JSON.parse(readFileSync(inPackage('package.json'), 'utf8')).version;
export const WEB_DIR = inPackage('dist');
