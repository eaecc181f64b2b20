import Dialog from './Dialog';
import strings from './strings';

const ClearHistoryDialog = ({onConfirm, onDismiss}) => (
  <Dialog
    title={strings.clearHistoryTitle}
    action={{
      label: strings.clearHistory,
      variant: 'danger',
      onPress: () => {
        onDismiss();
        onConfirm();
      },
    }}
    onDismiss={onDismiss}
  />
);

export default ClearHistoryDialog;
