import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import strings from './strings';
import WrittenCharacter from './WrittenCharacter';

/** Says why pronunciation is skipped. `action` holds the props of an optional second Button. */
const PronunciationNote = ({header, result, icon, message, action, onNext}) => (
  <Screen
    isScrollable={false}
    header={header}
    footer={
      <>
        <Button label={strings.next} onPress={onNext} />
        {action && <Button variant="text" {...action} />}
      </>
    }>
    <WrittenCharacter result={result} />
    <Banner icon={icon} message={message} />
  </Screen>
);

export default PronunciationNote;
