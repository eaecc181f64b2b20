import {useState} from 'react';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import ErrorBanner from '../../components/ErrorBanner';
import MascotPrompt from '../../components/MascotPrompt';
import ProgressHeader from '../../components/ProgressHeader';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useBackButton} from '../../hooks/useBackButton';
import {useSignOut} from '../../hooks/useSignOut';
import StepField from './StepField';
import strings from './strings';
import {useOnboardingForm} from './useOnboardingForm';

const OnboardingScreen = () => {
  const {control, fieldNames, submission, submitForm} = useOnboardingForm();
  const signOut = useSignOut();
  const [stepIndex, setStepIndex] = useState(0);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const fieldName = fieldNames[stepIndex];
  const isLastStep = stepIndex === fieldNames.length - 1;

  const goBack = () =>
    stepIndex > 0 ? setStepIndex(stepIndex - 1) : setIsConfirmingExit(true);
  useBackButton(stepIndex > 0, goBack);

  return (
    <Screen
      key={fieldName}
      header={
        <ProgressHeader
          count={stepIndex + 1}
          totalCount={fieldNames.length}
          closeIcon="arrow-left"
          closeLabel={strings.back}
          onClose={goBack}
        />
      }
      footer={
        isLastStep ? (
          <Button
            label={strings.finish}
            isLoading={submission.isPending}
            onPress={submitForm}
          />
        ) : (
          <Button
            label={strings.next}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        )
      }>
      <MascotPrompt>
        <Text role="heading" variant="heading">
          {strings.questions[fieldName]}
        </Text>
      </MascotPrompt>
      <StepField control={control} name={fieldName} onSubmit={submitForm} />
      {isLastStep && (
        <ErrorBanner error={submission.error} onRetry={submitForm} />
      )}
      {isConfirmingExit && (
        <Dialog
          title={strings.exitTitle}
          message={strings.exitMessage}
          action={{label: strings.exit, onPress: signOut}}
          onDismiss={() => setIsConfirmingExit(false)}
        />
      )}
    </Screen>
  );
};

export default OnboardingScreen;
