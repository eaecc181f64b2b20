import ClearHistoryDialog from '../../components/ClearHistoryDialog';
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
        <ClearHistoryDialog
          onConfirm={() =>
            clearHistory(undefined, {
              onSuccess: () => showToast(strings.historyCleared),
            })
          }
          onDismiss={closeModal}
        />
      )}
    />
  );
};

export default SearchHistoryRow;
