import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import wordStrings from '../../components/words/strings';
import strings from './strings';

const CardActionsSheet = ({item, onExclude, onReport, onDismiss}) => (
  <Sheet title={strings.cardActions} onDismiss={onDismiss}>
    <ListCard>
      {item.card.state === 'new' && (
        <ListRow
          icon="check-all"
          color="green"
          title={wordStrings.markKnown}
          description={wordStrings.markKnownHint}
          onPress={() => onExclude('known')}
        />
      )}
      <ListRow
        icon="pause"
        color="yellow"
        title={wordStrings.suspend}
        description={wordStrings.suspendHint}
        onPress={() => onExclude('suspended')}
      />
      {!item.isOwnWord && (
        <ListRow
          icon="flag"
          color="coral"
          title={wordStrings.report.open}
          onPress={onReport}
        />
      )}
    </ListCard>
  </Sheet>
);

export default CardActionsSheet;
