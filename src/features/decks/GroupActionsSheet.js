import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import Dialog from '../../components/Dialog';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import GroupDialog from '../../components/words/GroupDialog';
import wordStrings from '../../components/words/strings';
import {listDeckItems} from '../../db/decks';
import {deleteGroup, renameGroup} from '../../db/groups';
import {formatWordList, getExportFileName} from '../../domain/wordExport';
import {useAccount} from '../../hooks/useAccount';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {useLocalMutation} from '../../hooks/useLocalMutation';
import {useServices} from '../../services/ServicesContext';
import {showErrorToast} from '../../store/uiStore';
import strings from './strings';

const GroupActionsSheet = ({
  group,
  canExport,
  onImport,
  onDeleted,
  onDismiss,
}) => {
  const {database} = useAccount();
  const {sharing} = useServices();
  const [dialog, setDialog] = useState(null);
  const renaming = useLocalMutation(renameGroup, {onSuccess: onDismiss});
  const deletion = useLocalMutation(deleteGroup, {onSuccess: onDeleted});
  const fileExport = useExclusiveMutation(
    useMutation({
      mutationFn: async () => {
        const items = await listDeckItems(database, {
          deck: {groupId: group.id},
        });
        await sharing.shareTextFile({
          fileName: getExportFileName(group.name),
          text: formatWordList(items),
          mimeType: 'text/csv',
        });
      },
      onSuccess: onDismiss,
      onError: showErrorToast,
    }),
  );

  if (dialog === 'rename') {
    return (
      <GroupDialog
        title={strings.renameGroup}
        submitLabel={wordStrings.save}
        name={group.name}
        isSaving={renaming.isPending}
        onSubmit={({name}) => renaming.mutate({groupId: group.id, name})}
        onDismiss={onDismiss}
      />
    );
  }
  if (dialog === 'delete') {
    return (
      <Dialog
        title={strings.formatDeleteGroupTitle(group.name)}
        message={strings.deleteGroupMessage}
        action={{
          label: wordStrings.delete,
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(group.id),
        }}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet title={group.name} onDismiss={onDismiss}>
      <ListCard>
        <ListRow
          icon="file-import"
          color="green"
          title={wordStrings.importList}
          description={strings.importHint}
          onPress={onImport}
        />
        {canExport && (
          <ListRow
            icon="file-export"
            title={strings.exportGroup}
            disabled={fileExport.isPending}
            onPress={() => fileExport.mutate()}
          />
        )}
        <ListRow
          icon="pencil"
          color="yellow"
          title={strings.renameGroup}
          onPress={() => setDialog('rename')}
        />
        <ListRow
          icon="delete"
          color="coral"
          title={strings.deleteGroup}
          onPress={() => setDialog('delete')}
        />
      </ListCard>
    </Sheet>
  );
};

export default GroupActionsSheet;
