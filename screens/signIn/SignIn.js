// Sign-in: an invitation, an e-mail address and then a one-time code, or a passkey.
import { useState } from 'react';
import { InstallFirst } from '../homeScreen/InstallFirst.js';
import { CodeStep } from './CodeStep.js';
import { EmailStep } from './EmailStep.js';
import { ScanInvitation } from './ScanInvitation.js';

/** `title` and `onBack` are for a phone on which someone is signed in already. */
export function SignIn({ email: known = '', title, onBack }) {
  const [{ typed, email, delivery, scanning }, setStep] = useState({ typed: known });
  const startAgain = () => setStep({ typed });
  if (scanning) return <ScanInvitation onBack={startAgain} />;
  if (delivery) return <CodeStep email={email} delivery={delivery} onBack={startAgain} />;
  return (
    <InstallFirst>
      <EmailStep lastTyped={typed} onNext={setStep} {...{ title, onBack }} />
    </InstallFirst>
  );
}
