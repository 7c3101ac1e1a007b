import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { getEmailError } from '../../services/account/signInRules';
import AppText from '../AppText';
import Button from '../Button';
import TextField from '../TextField';
import SignInPage from './SignInPage';

export default function EmailStep({ initialEmail, onCodeSent, onBack }) {
  const { account } = useServices();
  const { isBusy, errorMessage, setErrorMessage, runRequest } = useAccountRequest();
  const [text, setText] = useState(initialEmail);

  function handleChangeText(nextText) {
    setText(nextText);
    setErrorMessage(null);
  }

  function handleSubmit() {
    const email = text.trim();
    const emailError = getEmailError(email);
    if (emailError) return setErrorMessage(emailError);
    runRequest(async () => {
      await account.requestCode(email);
      onCodeSent(email);
    });
  }

  return (
    <SignInPage
      icon={CloudUpload}
      title="Take your songs with you"
      description="Lessons made from your recordings, PDFs and photos appear on every phone and tablet where you sign in."
      onBack={onBack}
    >
      <TextField
        label="Email address"
        placeholder="name@example.com"
        value={text}
        error={errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Button title="Email me a code" isBusy={isBusy} onPress={handleSubmit} />
      <AppText variant="secondary" align="center">
        No password needed. If you’re new, this creates your account. Everything else works without
        one.
      </AppText>
    </SignInPage>
  );
}
