// Keep this the web build's only import(): Metro loads at once whatever two of them share.
export * from './siteSync.js';

// A screen's code is run only when it is first opened.
export const routes = require.context('../app', true, /\.js$/);
