// The code that only someone who is signed in needs. A phone's bundle holds it all: see the web twin.
import * as siteSync from './siteSync.js';

export const loadWorkingCode = async () => siteSync;
export const runAhead = () => {};
