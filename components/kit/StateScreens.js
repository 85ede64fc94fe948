// Whole screens that stand in for one that is not ready, or not open to this person.
import { Screen } from './Screen.js';
import { EmptyState, LoadingState } from './States.js';

export const LoadingScreen = (frame) => (
  <Screen {...frame}>
    <LoadingState />
  </Screen>
);

export const LockedScreen = ({ message, ...frame }) => (
  <Screen {...frame}>
    <EmptyState icon="lock-closed-outline" title={message} />
  </Screen>
);
