import {useState} from 'react';
import Dialog from '../../components/Dialog';
import HeaderActions from '../../components/HeaderActions';
import IconButton from '../../components/IconButton';
import {useSettingsMutation} from '../../hooks/useSettings';
import strings from './strings';

const RemoveExamButton = ({lang, onRemoved}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const update = useSettingsMutation();
  return (
    <HeaderActions>
      <IconButton
        icon="delete-outline"
        label={strings.removeExam}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={strings.removeTitle}
          message={strings.removeMessage}
          action={{
            label: strings.remove,
            variant: 'danger',
            isLoading: update.isPending,
            onPress: () =>
              update.mutate({[`${lang}Exam`]: null}, {onSuccess: onRemoved}),
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </HeaderActions>
  );
};

export default RemoveExamButton;
