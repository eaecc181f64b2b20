import {ActivityIndicator} from 'react-native';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import {reportPost} from '../../../services/api/social';
import {showToast} from '../../../store/uiStore';
import {useColors} from '../../../theme';
import {useSocialMutation} from '../queries';
import strings from './strings';

const ReportSheet = ({postId, onDismiss}) => {
  const colors = useColors();
  const report = useSocialMutation(reportPost, {
    onSuccess: () => {
      showToast(strings.reported);
      onDismiss();
    },
  });
  return (
    <Sheet title={strings.reportTitle} onDismiss={onDismiss}>
      <ListCard>
        {Object.entries(strings.reportReasons).map(([reason, label]) => (
          <ListRow
            key={reason}
            title={label}
            disabled={report.isPending}
            onPress={() => report.mutate({postId, reason})}>
            {report.isPending && report.variables.reason === reason ? (
              <ActivityIndicator color={colors.primary} />
            ) : null}
          </ListRow>
        ))}
      </ListCard>
    </Sheet>
  );
};

export default ReportSheet;
