import {useIsFocused} from '@react-navigation/native';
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
import {ROUTES} from '../../navigation/routes';
import StepField from './StepField';
import strings from './strings';
import {useOnboardingForm} from './useOnboardingForm';

const LEVEL_FIELD_LANGUAGES = {zhLevel: 'zh', enLevel: 'en'};

const OnboardingScreen = ({navigation, route}) => {
  const {control, fieldNames, submission, submitForm} = useOnboardingForm(
    route.params?.suggestedSettings,
  );
  const signOut = useSignOut();
  const [stepIndex, setStepIndex] = useState(0);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const fieldName = fieldNames[stepIndex];
  const isLastStep = stepIndex === fieldNames.length - 1;

  const goBack = () =>
    stepIndex > 0 ? setStepIndex(stepIndex - 1) : setIsConfirmingExit(true);
  useBackButton(useIsFocused() && stepIndex > 0, goBack);
  const lang = LEVEL_FIELD_LANGUAGES[fieldName];
  const openLevelCheck = () =>
    navigation.navigate(ROUTES.levelCheck, {lang, returnRoute: route.name});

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
          <>
            {lang && (
              <Button
                variant="text"
                label={strings.checkLevel}
                onPress={openLevelCheck}
              />
            )}
            <Button
              label={strings.next}
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          </>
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
