import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import strings from './strings';

const CardActionsSheet = ({onSuspend, onDismiss}) => (
  <Sheet title={strings.cardActions} onDismiss={onDismiss}>
    <ListCard>
      <ListRow
        icon="pause"
        color="yellow"
        title={strings.suspend}
        description={strings.suspendHint}
        onPress={onSuspend}
      />
    </ListCard>
  </Sheet>
);

export default CardActionsSheet;
