import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Celebration from '../../../components/Celebration';
import Screen from '../../../components/Screen';
import SessionResults from '../SessionResults';
import reviewStrings from '../strings';
import strings from './strings';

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
      title={reviewStrings.summaryTitle}
      subtitle={strings.summarySubtitle}
    />
    <SessionResults logs={logs} />
  </Screen>
);

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});

export default PracticeSummary;
