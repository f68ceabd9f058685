import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ResetCodeStep } from './ResetCodeStep';
import { ResetEmailStep } from './ResetEmailStep';

export function ResetPasswordScreen(): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <ResetCodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <ResetEmailStep
      initialEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
