// A new PIN for whoever holds a shared phone, once they have given the old one.
import { useState } from 'react';
import { Redirect } from 'expo-router';
import { goBack, showToast } from '../../components/kit/index.js';
import { useUser } from '../../hooks/useShop.js';
import { sharingWords as words } from '../../locales/sharing.js';
import { useSession } from '../../stores/sessionStore.js';
import { GivePin, NewPin } from './pinSteps.js';

const leave = () => goBack('/profile');

function finish() {
  showToast(words.changed);
  leave();
}

export function ChangePin() {
  const user = useUser();
  const [proved, setProved] = useState(false);
  if (!useSession(({ shared }) => shared)) return <Redirect href="/" />;
  if (proved) return <NewPin user={user} onChosen={finish} onBack={leave} />;
  return (
    <GivePin user={user} prompt={words.currentPin} onRight={() => setProved(true)} onBack={leave} />
  );
}
