import {useState} from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateMessage from '../../components/StateMessage';
import sharedStrings from '../../components/strings';
import LanguageToggle from '../../components/words/LanguageToggle';
import {QUESTION_COUNT} from '../../domain/levelCheck';
import {createLevelSetting} from '../../domain/levels';
import {useSettings, useSettingsMutation} from '../../hooks/useSettings';
import LevelResult from './LevelResult';
import QuestionStep from './QuestionStep';
import strings from './strings';

const LevelCheckScreen = ({navigation, route}) => {
  const {lang: fixedLang, returnRoute} = route.params ?? {};
  const {targets} = useSettings();
  const update = useSettingsMutation();
  const [lang, setLang] = useState(fixedLang ?? targets[0]);
  const [answers, setAnswers] = useState(null);
  const goBack = () => navigation.goBack();

  const acceptLevel = level => {
    const suggestedSettings = createLevelSetting(lang, level);
    if (returnRoute) {
      navigation.popTo(returnRoute, {suggestedSettings});
    } else {
      update.mutate(suggestedSettings, {onSuccess: goBack});
    }
  };

  if (answers?.length === QUESTION_COUNT) {
    return (
      <LevelResult
        lang={lang}
        answers={answers}
        isSaving={update.isPending}
        onAccept={acceptLevel}
        onDecline={goBack}
      />
    );
  }
  if (answers) {
    return (
      <QuestionStep
        lang={lang}
        answers={answers}
        onAnswer={answer => setAnswers([...answers, answer])}
        onQuit={goBack}
      />
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={sharedStrings.toolTitles.levelCheck}
          onBack={goBack}
        />
      }
      footer={<Button label={strings.start} onPress={() => setAnswers([])} />}>
      {!fixedLang && targets.length > 1 && (
        <LanguageToggle value={lang} onChange={setLang} />
      )}
      <StateMessage
        pose="default"
        title={strings.introTitle}
        message={strings.formatIntro(QUESTION_COUNT)}
      />
    </Screen>
  );
};

export default LevelCheckScreen;
