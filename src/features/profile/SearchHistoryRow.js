import Dialog from '../../components/Dialog';
import {useSearchHistory} from '../../hooks/useSearchHistory';
import {showToast} from '../../store/uiStore';
import ModalRow from './ModalRow';
import strings from './strings';

const SearchHistoryRow = () => {
  const {clearHistory} = useSearchHistory();
  return (
    <ModalRow
      icon="history"
      color="green"
      title={strings.clearHistory}
      renderModal={closeModal => (
        <Dialog
          title={strings.clearHistoryTitle}
          action={{
            variant: 'danger',
            label: strings.clearHistoryAction,
            onPress: () => {
              closeModal();
              clearHistory(undefined, {
                onSuccess: () => showToast(strings.historyCleared),
              });
            },
          }}
          onDismiss={closeModal}
        />
      )}
    />
  );
};

export default SearchHistoryRow;
