import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Celebration from '../../../components/Celebration';
import Screen from '../../../components/Screen';
import {summarizeLogs} from '../../../domain/reviewSession';
import SessionResults from '../SessionResults';
import reviewStrings from '../strings';
import strings from './strings';

const MAX_LOW_ACCURACY_PERCENT = 50;

const PracticeSummary = ({logs, onRepeat, onFinish}) => (
  <Screen
    contentStyle={styles.content}
    footer={
      <>
        <Button label={reviewStrings.finish} onPress={onFinish} />
        <Button variant="text" label={strings.repeat} onPress={onRepeat} />
      </>
    }>
    <Celebration
      title={
        summarizeLogs(logs).accuracyPercent > MAX_LOW_ACCURACY_PERCENT
          ? reviewStrings.summaryTitle
          : strings.lowAccuracyTitle
      }
      subtitle={strings.summarySubtitle}
    />
    <SessionResults logs={logs} />
  </Screen>
);

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});

export default PracticeSummary;
