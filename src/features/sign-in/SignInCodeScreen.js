import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormField from '../../components/FormField';
import MascotPrompt from '../../components/MascotPrompt';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Text from '../../components/Text';
import {normalizeSignInCode, SIGN_IN_CODE_LENGTH} from '../../domain/account';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {requestSignInCode, verifySignInCode} from '../../services/api/auth';
import {useServices} from '../../services/ServicesContext';
import {useSessionStore} from '../../store/sessionStore';
import {showToast} from '../../store/uiStore';
import {FONTS} from '../../theme';
import ResendButton from './ResendButton';
import strings from './strings';

const isCompleteCode = code => code.length === SIGN_IN_CODE_LENGTH;

const SignInCodeScreen = ({navigation, route}) => {
  const {email} = route.params;
  const {apiClient} = useServices();
  const startSession = useSessionStore(state => state.startSession);
  const [resendCount, setResendCount] = useState(0);
  const {control, handleSubmit, reset} = useForm({defaultValues: {code: ''}});

  const verification = useMutation({
    mutationFn: code => verifySignInCode(apiClient, {email, code}),
    onSuccess: startSession,
  });
  const codeRequest = useExclusiveMutation(
    useMutation({
      mutationFn: () => requestSignInCode(apiClient, {email}),
      onMutate: verification.reset,
      onSuccess: () => {
        reset();
        setResendCount(resendCount + 1);
        showToast(strings.codeResent);
      },
    }),
  );
  const submitCode = handleSubmit(({code}) => verification.mutate(code));
  const codeRules = {
    validate: code => isCompleteCode(code) || strings.codeIncomplete,
    onChange: ({target}) =>
      isCompleteCode(target.value) &&
      target.value !== verification.variables &&
      submitCode(),
  };

  return (
    <Screen
      header={
        <ScreenHeader title={strings.codeTitle} onBack={navigation.goBack} />
      }
      footer={
        <Button
          label={strings.signIn}
          isLoading={verification.isPending}
          onPress={submitCode}
        />
      }>
      <MascotPrompt>
        <Text>{strings.codeSent}</Text>
        <Text variant="label">{email}</Text>
      </MascotPrompt>
      <ErrorBanner error={verification.error} onRetry={submitCode} />
      <FormField
        control={control}
        name="code"
        rules={codeRules}
        normalizeText={normalizeSignInCode}
        label={strings.code}
        hint={strings.codeHint}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.codeInput}
      />
      <ErrorBanner error={codeRequest.error} onRetry={codeRequest.mutate} />
      <ResendButton
        key={resendCount}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  codeInput: {
    fontFamily: FONTS.bold,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
});

export default SignInCodeScreen;
