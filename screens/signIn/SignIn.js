// Sign-in: an e-mail address and then a one-time code, or a passkey.
import { useState } from 'react';
import { InstallFirst } from '../homeScreen/InstallFirst.js';
import { CodeStep } from './CodeStep.js';
import { EmailStep } from './EmailStep.js';

export function SignIn() {
  const [{ email, delivery }, setAsked] = useState({ email: '' });
  return delivery ? (
    <CodeStep email={email} delivery={delivery} onBack={() => setAsked({ email })} />
  ) : (
    <InstallFirst>
      <EmailStep lastEmail={email} onAsked={setAsked} />
    </InstallFirst>
  );
}
