// A phone's system keeps the phone app and its storage. See the web twin.
export const Upkeep = () => null;
