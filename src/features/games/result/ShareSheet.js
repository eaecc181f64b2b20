import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import strings from '../strings';

const ShareSheet = ({onPost, onSharePicture, onDismiss}) => {
  const createPressHandler = action => () => {
    onDismiss();
    action();
  };
  return (
    <Sheet title={strings.share} onDismiss={onDismiss}>
      <ListCard>
        <ListRow
          icon="account-group"
          color="green"
          title={strings.post}
          description={strings.postHint}
          onPress={createPressHandler(onPost)}
        />
        <ListRow
          icon="image"
          title={strings.sharePicture}
          description={strings.sharePictureHint}
          onPress={createPressHandler(onSharePicture)}
        />
      </ListCard>
    </Sheet>
  );
};

export default ShareSheet;
