import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Celebration from '../../components/Celebration';
import LevelProgressRow from '../../components/LevelProgressRow';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {estimateLevel} from '../../domain/levelCheck';
import {formatLevel, LEVELS} from '../../domain/levels';
import strings from './strings';

const listLevelScores = answers =>
  LEVELS.map(level => {
    const levelAnswers = answers.filter(answer => answer.level === level);
    return {
      level,
      count: levelAnswers.filter(({outcome}) => outcome === 'correct').length,
      totalCount: levelAnswers.length,
    };
  }).filter(score => score.totalCount > 0);

const LevelResult = ({lang, answers, isSaving, onAccept, onDecline}) => {
  const level = estimateLevel(answers);
  const levelLabel = formatLevel(lang, level);
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={strings.formatAccept(levelLabel)}
            isLoading={isSaving}
            onPress={() => onAccept(level)}
          />
          <Button variant="text" label={strings.decline} onPress={onDecline} />
        </>
      }>
      <Celebration
        title={strings.formatResultTitle(levelLabel)}
        subtitle={strings.resultSubtitle}
      />
      <Card style={styles.scores}>
        <Text role="heading" variant="label">
          {strings.correctByLevel}
        </Text>
        {listLevelScores(answers).map(score => (
          <LevelProgressRow key={score.level} lang={lang} {...score} />
        ))}
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  scores: {gap: 8},
});

export default LevelResult;
