import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ShortcutTile from '../../components/ShortcutTile';
import sharedStrings from '../../components/strings';
import NewGroupDialog from '../../components/words/NewGroupDialog';
import wordStrings from '../../components/words/strings';
import {useSettings} from '../../hooks/useSettings';
import {ROUTES} from '../../navigation/routes';
import {GAP} from '../../theme';

const DeckShortcuts = () => {
  const navigation = useNavigation();
  const {targets} = useSettings();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <View style={styles.row}>
      <ShortcutTile
        icon="folder-plus"
        color="cyan"
        label={wordStrings.newGroup}
        onPress={() => setIsCreating(true)}
      />
      <ShortcutTile
        icon="file-import"
        color="green"
        label={wordStrings.importList}
        onPress={() => navigation.navigate(ROUTES.wordImport)}
      />
      <ShortcutTile
        icon="text-search"
        color="yellow"
        label={sharedStrings.toolTitles.textReader}
        onPress={() => navigation.navigate(ROUTES.textReader)}
      />
      {isCreating && (
        <NewGroupDialog
          canSelectLanguage
          lang={targets[0]}
          onCreated={groupId =>
            navigation.navigate(ROUTES.deckDetail, {deck: {groupId}})
          }
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
});

export default DeckShortcuts;
