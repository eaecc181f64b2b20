import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {updateCardPreference} from '../../db/cardPreferences';
import {deleteWord} from '../../db/words';
import {useLocalMutation} from '../../hooks/useLocalMutation';
import {ROUTES} from '../../navigation/routes';
import Dialog from '../Dialog';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import KnownWordRow from './KnownWordRow';
import strings from './strings';

/** Suspends a study item or marks it as known, and edits or deletes an own word. `children` are further ListRows. */
const WordActionsSheet = ({
  item,
  onDismiss,
  onDeleted = onDismiss,
  children,
}) => {
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isSuspended = item.card.state === 'suspended';
  const isKnown = item.card.state === 'known';
  const suspension = useLocalMutation(
    database =>
      updateCardPreference(database, item.id, {suspended: !isSuspended}),
    {onSuccess: onDismiss},
  );
  const deletion = useLocalMutation(deleteWord, {onSuccess: onDeleted});
  const openWordForm = () => {
    onDismiss();
    navigation.push(ROUTES.wordForm, {wordId: item.id});
  };

  if (isConfirmingDeletion) {
    return (
      <Dialog
        title={strings.formatDeleteTitle(item.headword)}
        message={strings.deleteWordMessage}
        action={{
          label: strings.delete,
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(item.id),
        }}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet title={item.headword} onDismiss={onDismiss}>
      <ListCard>
        {item.isOwnWord && (
          <ListRow
            icon="pencil"
            title={strings.editWord}
            onPress={openWordForm}
          />
        )}
        {(isKnown || item.card.state === 'new') && (
          <KnownWordRow item={item} onChanged={onDismiss} />
        )}
        {!isKnown && (
          <ListRow
            icon={isSuspended ? 'play' : 'pause'}
            color="yellow"
            title={isSuspended ? strings.unsuspend : strings.suspend}
            description={isSuspended ? undefined : strings.suspendHint}
            onPress={() => suspension.mutate()}
          />
        )}
        {children}
        {item.isOwnWord && (
          <ListRow
            icon="delete"
            color="coral"
            title={strings.deleteWord}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </ListCard>
    </Sheet>
  );
};

export default WordActionsSheet;
