import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AddToGroupSheet from '../../components/AddToGroupSheet';
import Button from '../../components/Button';
import HeaderActions from '../../components/HeaderActions';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import NotFoundState from '../../components/NotFoundState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import EntryReportDialog from '../../components/words/EntryReportDialog';
import wordStrings from '../../components/words/strings';
import WordActionsSheet from '../../components/words/WordActionsSheet';
import {getWordDetail} from '../../db/wordLookup';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {useShareView} from '../../hooks/useShareView';
import {ROUTES} from '../../navigation/routes';
import CharacterUsage from './CharacterUsage';
import OwnMeaningDialog from './OwnMeaningDialog';
import strings from './strings';
import StudyStatus from './StudyStatus';
import WordCard from './WordCard';

const WordDetailScreen = ({navigation, route}) => {
  const {cardId} = route.params;
  const [overlay, setOverlay] = useState(null);
  const {viewRef, shareView} = useShareView();
  const detailQuery = useLocalQuery(['wordDetail', cardId], database =>
    getWordDetail(database, cardId),
  );
  const item = detailQuery.data?.item;
  const goBack = () => navigation.goBack();
  const closeOverlay = () => setOverlay(null);
  const openPostForm = () => {
    closeOverlay();
    navigation.navigate(ROUTES.postForm, {cardId});
  };

  const header = (
    <ScreenHeader title={strings.titles[item?.lang]} onBack={goBack}>
      {item && (
        <HeaderActions>
          <IconButton
            icon="share-variant"
            label={strings.share}
            onPress={shareView}
          />
          <IconButton
            icon="dots-horizontal"
            label={strings.wordActions}
            onPress={() => setOverlay('actions')}
          />
        </HeaderActions>
      )}
    </ScreenHeader>
  );
  const footer = item && (
    <View style={styles.footer}>
      {item.lang === 'zh' && (
        <Button
          variant="outlined"
          label={strings.practiceWriting}
          style={styles.footerButton}
          onPress={() => navigation.push(ROUTES.writing, {cardId})}
        />
      )}
      <Button
        label={wordStrings.addToGroup}
        style={styles.footerButton}
        onPress={() => setOverlay('groups')}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={detailQuery} skeletonHeights={[360, 64, 144]}>
        {detail =>
          detail ? (
            <>
              <View ref={viewRef} collapsable={false}>
                <WordCard item={item} />
              </View>
              <StudyStatus
                card={item.card}
                groups={detail.groups}
                now={detailQuery.dataUpdatedAt}
                onEditGroups={() => setOverlay('groups')}
              />
              {detail.characterUsages.map(usage => (
                <CharacterUsage
                  key={usage.character}
                  usage={usage}
                  onOpenItem={({id}) =>
                    navigation.push(ROUTES.wordDetail, {cardId: id})
                  }
                />
              ))}
            </>
          ) : (
            <NotFoundState title={wordStrings.wordDeleted} />
          )
        }
      </QueryView>
      {item && overlay === 'groups' && (
        <AddToGroupSheet
          lang={item.lang}
          cardIds={[cardId]}
          onDismiss={closeOverlay}
        />
      )}
      {item && overlay === 'ownMeaning' && (
        <OwnMeaningDialog item={item} onDismiss={closeOverlay} />
      )}
      {item && overlay === 'report' && (
        <EntryReportDialog item={item} onDismiss={closeOverlay} />
      )}
      {item && overlay === 'actions' && (
        <WordActionsSheet
          item={item}
          onDismiss={closeOverlay}
          onDeleted={goBack}>
          {!item.isOwnWord && (
            <ListRow
              icon="pencil"
              title={strings.editOwnMeaning}
              onPress={() => setOverlay('ownMeaning')}
            />
          )}
          <ListRow
            icon="send"
            color="green"
            title={strings.createPost}
            onPress={openPostForm}
          />
          {!item.isOwnWord && (
            <ListRow
              icon="flag"
              color="coral"
              title={wordStrings.report.open}
              onPress={() => setOverlay('report')}
            />
          )}
        </WordActionsSheet>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', gap: 8},
  footerButton: {flex: 1, paddingHorizontal: 4},
});

export default WordDetailScreen;
