import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormField from '../../components/FormField';
import {isValidEmail, normalizeEmail} from '../../domain/account';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {requestSignInCode} from '../../services/api/auth';
import {useServices} from '../../services/ServicesContext';
import strings from './strings';

const EMAIL_RULES = {
  validate: email => isValidEmail(email) || strings.emailInvalid,
};

const EmailForm = ({onCodeSent}) => {
  const {apiClient} = useServices();
  const {control, handleSubmit} = useForm({defaultValues: {email: ''}});
  const codeRequest = useExclusiveMutation(
    useMutation({
      mutationFn: email => requestSignInCode(apiClient, {email}),
      onSuccess: (_, email) => onCodeSent(email),
    }),
  );
  const submitEmail = handleSubmit(({email}) =>
    codeRequest.mutate(normalizeEmail(email)),
  );
  return (
    <>
      <FormField
        control={control}
        name="email"
        rules={EMAIL_RULES}
        label={strings.email}
        isLabelHidden
        icon="email-outline"
        background="background"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <ErrorBanner error={codeRequest.error} onRetry={submitEmail} />
      <Button
        label={strings.requestCode}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
    </>
  );
};

export default EmailForm;
