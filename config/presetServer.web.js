// The web build is served by its own server.
export const PRESET_SERVER_URL = window.location.origin;
export const SERVER_IS_FIXED = true;
