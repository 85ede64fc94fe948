export { AppFrame as default } from '../screens/shell/AppFrame.js';
export { Crashed as ErrorBoundary } from '../screens/shell/DeadEnds.js';
