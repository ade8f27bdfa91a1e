import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignIn() {
  const [{ email, sent }, setProgress] = useState<{ email?: string; sent: boolean }>({ sent: false });
  if (email && sent)
    return <CodeStep email={email} onChangeEmail={() => setProgress({ email, sent: false })} />;
  return <EmailStep email={email} onSent={(address) => setProgress({ email: address, sent: true })} />;
}
