import {reloadAppAsync} from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import {useEffect} from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import StateMessage from '../../components/StateMessage';
import strings from './strings';

const CrashScreen = () => {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <Screen
      footer={
        <Button
          icon="refresh"
          label={strings.restart}
          onPress={() => reloadAppAsync()}
        />
      }>
      <StateMessage title={strings.title} message={strings.message} />
    </Screen>
  );
};

export default CrashScreen;
