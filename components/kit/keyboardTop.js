// Where the keyboard's top edge is on the screen, or null while it is down.
import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

// KeyboardAvoidingView listens only once mounted, so it leaves a sheet or screen that opens over
// a raised keyboard hidden behind it.
export const useKeyboardTop = create(() => null);

function follow(event, top) {
  if (top === useKeyboardTop.getState()) return;
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboardTop.setState(top);
}

const WHEN = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';
// iOS can report a top of 0 when its cross-fade setting is on.
Keyboard.addListener(`${WHEN}Show`, (event) => follow(event, event.endCoordinates.screenY || null));
Keyboard.addListener(`${WHEN}Hide`, (event) => follow(event, null));
