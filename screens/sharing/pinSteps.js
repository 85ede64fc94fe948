// The two things that a PIN pad is for: giving one's PIN, and choosing one.
import { useRef, useState } from 'react';
import { sharingWords as words } from '../../locales/sharing.js';
import { isEasyToGuess, PIN_LENGTH, triesLeft } from '../../services/device/pins.js';
import { showToast } from '../../stores/promptStore.js';
import { checkPin, choosePin, lock } from '../../stores/handOver.js';
import { PinPad } from './PinPad.js';

export function GivePin({ user, prompt = words.enterPin, onRight, ...pad }) {
  const slips = useRef(0);
  async function onPin(pin) {
    if (await checkPin(user.id, pin, slips.current)) return onRight();
    slips.current += 1;
    const left = triesLeft(user.id);
    if (left > 0) throw new Error(words.wrongPin(left));
    lock();
    return showToast(words.blocked, { tone: 'danger' });
  }
  return <PinPad {...{ user, prompt, onPin }} {...pad} />;
}

export function NewPin({ user, onChosen, onBack }) {
  const [first, setFirst] = useState(null);
  async function onPin(pin) {
    if (first === null) {
      if (isEasyToGuess(pin)) throw new Error(words.tooEasy);
      return setFirst(pin);
    }
    if (pin !== first) {
      setFirst(null);
      throw new Error(words.differs);
    }
    await choosePin(user.id, pin);
    return onChosen();
  }
  const prompt = first === null ? words.choosePin(PIN_LENGTH) : words.repeatPin;
  return <PinPad {...{ user, prompt, onPin, onBack }} />;
}
