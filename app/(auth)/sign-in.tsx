import type { ReactElement } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { useSignIn } from '@/hooks/useSignIn';

export default function SignInRoute(): ReactElement {
  const signIn = useSignIn();
  if (!signIn.delivery) return <EmailStep signIn={signIn} />;
  return <CodeStep key={signIn.delivery.sentAtMs} signIn={signIn} {...signIn.delivery} />;
}
