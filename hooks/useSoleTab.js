// A phone runs one copy of the app. See the web twin.
export const useSoleTab = () => true;
export const askForTurn = () => {};
