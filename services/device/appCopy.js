// The phone app is whole once installed, and is updated by installing it again. See the web twin.
export const UPDATES_ITSELF = false;

export const readCopy = async () => ({ kept: true, updateReady: false });
export const fetchRelease = async () => {};
export const takeUpdate = async () => false;
export const protectStorage = async () => true;
export const reloadIfItComesBack = async () => false;
