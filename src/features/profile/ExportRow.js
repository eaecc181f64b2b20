import {useMutation} from '@tanstack/react-query';
import {ActivityIndicator} from 'react-native-paper';
import ListRow from '../../components/ListRow';
import sharedStrings from '../../components/strings';
import {getErrorMessage} from '../../domain/errorMessages';
import {useAccount} from '../../hooks/useAccount';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {useSearchHistory} from '../../hooks/useSearchHistory';
import {exportAccount} from '../../services/api/account';
import {ApiError, OFFLINE_ERROR_CODE} from '../../services/api/client';
import {useServices} from '../../services/ServicesContext';
import {showToast} from '../../store/uiStore';
import strings from './strings';

const ExportRow = () => {
  const {apiClient, sharing} = useServices();
  const {requestSync} = useAccount();
  const {history: searchHistory} = useSearchHistory();
  const {mutate: exportData, isPending} = useExclusiveMutation(
    useMutation({
      mutationFn: async () => {
        if (!(await requestSync())) {
          throw new ApiError(
            OFFLINE_ERROR_CODE,
            'sync before the export failed',
          );
        }
        const accountExport = await exportAccount(apiClient);
        await sharing.shareTextFile({
          fileName: 'toti-account.json',
          text: JSON.stringify({...accountExport, searchHistory}),
          mimeType: 'application/json',
        });
      },
    }),
  );
  const startExport = () =>
    exportData(undefined, {
      onError: error =>
        showToast(getErrorMessage(error), {
          label: sharedStrings.retry,
          onPress: startExport,
        }),
    });
  return (
    <ListRow
      icon="download"
      color="green"
      title={strings.exportData}
      description={strings.exportDescription}
      aria-busy={isPending}
      disabled={isPending}
      onPress={startExport}>
      {isPending ? <ActivityIndicator /> : undefined}
    </ListRow>
  );
};

export default ExportRow;
