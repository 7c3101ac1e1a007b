import { useState } from 'react';
import CodeStep from '../components/signIn/CodeStep';
import EmailStep from '../components/signIn/EmailStep';
import { useServices } from '../contexts/ServicesContext';

export default function SignInScreen({ navigation }) {
  const { toasts } = useServices();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  function handleSignedIn() {
    toasts.show(`Signed in as ${email}`, { tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  }

  return isCodeSent ? (
    <CodeStep email={email} onSignedIn={handleSignedIn} onBack={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={handleCodeSent} onBack={navigation.goBack} />
  );
}
