// Small values that outlive a reload. A browser has no secure store.
export const readKept = (key) => JSON.parse(localStorage.getItem(key));
export const keep = (key, value) => localStorage.setItem(key, JSON.stringify(value));
export const forget = async (key) => localStorage.removeItem(key);
