import {useState} from 'react';
import ActivityCard from '../../../components/ActivityCard';
import Banner from '../../../components/Banner';
import MascotPrompt from '../../../components/MascotPrompt';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import sharedStrings from '../../../components/strings';
import Text from '../../../components/Text';
import PracticeRound from './PracticeRound';
import strings from './strings';

const MODE_BADGES = {
  meaning: {icon: 'swap-horizontal', color: 'cyan'},
  listening: {icon: 'headphones', color: 'yellow'},
  typing: {icon: 'keyboard', color: 'green'},
};

const PracticeScreen = ({navigation, route}) => {
  const [selectedMode, setSelectedMode] = useState(null);
  if (selectedMode) {
    return (
      <PracticeRound
        source={route.params}
        mode={selectedMode}
        onChangeMode={() => setSelectedMode(null)}
        onFinish={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={sharedStrings.toolTitles.practice}
          onBack={navigation.goBack}
        />
      }>
      <MascotPrompt>
        <Text role="heading" variant="heading">
          {strings.question}
        </Text>
      </MascotPrompt>
      {Object.entries(MODE_BADGES).map(([mode, badge]) => (
        <ActivityCard
          key={mode}
          {...badge}
          {...strings.modes[mode]}
          onPress={() => setSelectedMode(mode)}
        />
      ))}
      <Banner message={strings.scheduleNote} />
    </Screen>
  );
};

export default PracticeScreen;
