import {useState} from 'react';
import {StyleSheet} from 'react-native';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import sharedStrings from '../../components/strings';
import LanguageToggle from '../../components/words/LanguageToggle';
import {getLocalDate} from '../../domain/dates';
import {useBackButton} from '../../hooks/useBackButton';
import {useExamPace} from '../../hooks/useExamPace';
import {useSettings} from '../../hooks/useSettings';
import {PAGE_MARGIN} from '../../theme';
import ExamForm from './ExamForm';
import PaceReport from './PaceReport';
import RemoveExamButton from './RemoveExamButton';

const ExamPaceScreen = ({navigation, route}) => {
  const {targets} = useSettings();
  const [lang, setLang] = useState(route.params?.lang ?? targets[0]);
  const [editedLang, setEditedLang] = useState(null);
  const paceQuery = useExamPace(lang);
  const pace = paceQuery.data;
  const isEditing = Boolean(pace) && editedLang === lang;
  const stopEditing = () => setEditedLang(null);
  useBackButton(isEditing, stopEditing);

  const header = (
    <>
      <ScreenHeader
        title={sharedStrings.toolTitles.examPace}
        onBack={isEditing ? stopEditing : navigation.goBack}>
        {isEditing && (
          <RemoveExamButton lang={lang} onRemoved={navigation.goBack} />
        )}
      </ScreenHeader>
      {targets.length > 1 && (
        <LanguageToggle value={lang} onChange={setLang} style={styles.toggle} />
      )}
    </>
  );
  if (pace === undefined) {
    return (
      <Screen header={header}>
        <QueryView query={paceQuery} skeletonHeights={[152, 88, 140]} />
      </Screen>
    );
  }
  return pace && !isEditing ? (
    <PaceReport
      header={header}
      lang={lang}
      pace={pace}
      onEdit={() => setEditedLang(lang)}
    />
  ) : (
    <ExamForm
      key={lang}
      header={header}
      lang={lang}
      exam={pace?.exam}
      today={getLocalDate(paceQuery.dataUpdatedAt)}
      onSaved={stopEditing}
    />
  );
};

const styles = StyleSheet.create({
  toggle: {marginBottom: 8, marginHorizontal: PAGE_MARGIN},
});

export default ExamPaceScreen;
