import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import {getAttachment} from '../../../db/postAttachments';
import {useLocalQuery} from '../../../hooks/useLocalQuery';
import {GAP} from '../../../theme';
import Attachment from '../feed/Attachment';
import strings from './strings';

const AttachmentPreview = ({attachment, onRemove}) => {
  const {data} = useLocalQuery(['postAttachment', attachment], database =>
    getAttachment(database, attachment),
  );
  return (
    <Attachment {...data} background="surface">
      <IconButton
        icon="close"
        label={strings.removeAttachment}
        onPress={onRemove}
      />
    </Attachment>
  );
};

const AttachmentField = ({attachment, onOpenPicker, onRemove}) =>
  attachment ? (
    <AttachmentPreview attachment={attachment} onRemove={onRemove} />
  ) : (
    <View style={styles.buttons}>
      <Button
        variant="outlined"
        icon="book-plus-outline"
        label={strings.attachWord}
        aria-label={strings.attachWordLabel}
        onPress={() => onOpenPicker('word')}
        style={styles.button}
      />
      <Button
        variant="outlined"
        icon="gamepad-variant-outline"
        label={strings.attachResult}
        aria-label={strings.attachResultLabel}
        onPress={() => onOpenPicker('result')}
        style={styles.button}
      />
    </View>
  );

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: GAP},
  button: {flex: 1},
});

export default AttachmentField;
