import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { isBackAction } from '@/hooks/useFormExit';
import { useSignIn } from '@/hooks/useSignIn';

export default function SignInRoute(): ReactElement {
  const signIn = useSignIn();
  const navigation = useNavigation();

  usePreventRemove(Boolean(signIn.delivery), ({ data: { action } }) => {
    if (isBackAction(action)) signIn.changeEmail();
    else navigation.dispatch(action);
  });

  if (!signIn.delivery) return <EmailStep signIn={signIn} />;
  return <CodeStep key={signIn.delivery.sentAtMs} signIn={signIn} {...signIn.delivery} />;
}
