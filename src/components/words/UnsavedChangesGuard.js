import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import Dialog from '../Dialog';
import strings from './strings';

/** While `hasChanges`, asks before the screen is left. */
const UnsavedChangesGuard = ({hasChanges}) => {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(hasChanges, ({data}) => setPendingAction(data.action));
  return (
    pendingAction && (
      <Dialog
        title={strings.discardTitle}
        message={strings.discardMessage}
        action={{
          label: strings.discard,
          variant: 'danger',
          onPress: () => navigation.dispatch(pendingAction),
        }}
        dismissLabel={strings.keepEditing}
        onDismiss={() => setPendingAction(null)}
      />
    )
  );
};

export default UnsavedChangesGuard;
