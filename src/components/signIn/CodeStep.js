import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { CODE_LENGTH, extractCode } from '../../services/account/signInRules';
import Button from '../Button';
import TextField from '../TextField';
import SignInPage from './SignInPage';

export default function CodeStep({ email, onSignedIn, onBack }) {
  const { account, toasts } = useServices();
  const { isBusy, errorMessage, setErrorMessage, runRequest } = useAccountRequest();
  const [code, setCode] = useState('');

  function submitCode(submittedCode) {
    if (submittedCode.length < CODE_LENGTH) {
      return setErrorMessage(`Enter all ${CODE_LENGTH} digits of the code.`);
    }
    runRequest(async () => {
      await account.verifyCode(email, submittedCode);
      onSignedIn();
    });
  }

  function handleChangeText(text) {
    const nextCode = extractCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function handleResend() {
    runRequest(async () => {
      await account.requestCode(email);
      setCode('');
      toasts.show('We’ve sent a new code. Use the latest email.', { tone: 'success' });
    });
  }

  return (
    <SignInPage
      icon={MailCheck}
      title="Check your email"
      description={`We’ve sent a ${CODE_LENGTH}-digit code to ${email}. It works for 10 minutes.`}
      onBack={onBack}
    >
      <TextField
        label="Code"
        value={code}
        error={errorMessage}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitCode(code)}
        style={styles.code}
      />
      <Button title="Sign in" isBusy={isBusy} onPress={() => submitCode(code)} />
      <View style={styles.links}>
        <Button
          title="Send a new code"
          variant="text"
          isCompact
          disabled={isBusy}
          onPress={handleResend}
        />
        <Button title="Change address" variant="text" isCompact onPress={onBack} />
      </View>
    </SignInPage>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fonts.extraBold,
    fontSize: 28,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
