import {useIsFocused, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import QueryView from '../../components/QueryView';
import {ROUTES} from '../../navigation/routes';
import {loadNextPage} from '../../services/queryClient';
import FeedEnd from './FeedEnd';
import ReelActions from './ReelActions';
import ReelBody from './ReelBody';
import ReelCard from './ReelCard';
import {useReelFeed} from './useReelFeed';

// A reel that is only swiped past does not count as viewed.
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 50,
  minimumViewTime: 200,
};

const ReelFeed = ({feedKey, filters, endAction}) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [pageHeight, setPageHeight] = useState(0);
  // Undefined while the end of the feed is visible.
  const [activeIndex, setActiveIndex] = useState(0);

  const openPaywall = () =>
    navigation.navigate(ROUTES.paywall, {reason: 'reels'});
  const feed = useReelFeed({feedKey, filters, onLimitReached: openPaywall});
  const {query, reels, remainingCount} = feed;
  const isAtLimit = remainingCount === 0;
  const isLocked = reel => isAtLimit && reel?.content === null;
  const endsWithLockedReel = isLocked(reels.at(-1));

  const activeReelId = reels[activeIndex]?.id;
  const viewActiveReel = useEffectEvent(() =>
    feed.recordView(reels[activeIndex]),
  );
  useEffect(() => {
    if (activeReelId) {
      viewActiveReel();
    }
  }, [activeReelId]);

  const scrollToPage = index =>
    listRef.current.scrollToOffset({
      offset: index * pageHeight,
      animated: !isMotionReduced,
    });

  const renderReel = ({item: reel, index}) => (
    <View style={[styles.page, {height: pageHeight}]}>
      <ReelCard
        reel={reel}
        isActive={isFocused && index === activeIndex}
        hasStateMessage={isLocked(reel) || Boolean(feed.getViewError(reel))}
        footer={
          !isLocked(reel) && (
            <ReelActions
              reel={reel}
              remainingCount={remainingCount}
              onToggleLike={() => feed.toggleLike(reel)}
              onNext={() => scrollToPage(index + 1)}
            />
          )
        }>
        <ReelBody
          content={reel.content}
          pageHeight={pageHeight}
          isLocked={isLocked(reel)}
          error={feed.getViewError(reel)}
          onRetry={() => feed.recordView(reel)}
          onOpenPaywall={openPaywall}
        />
      </ReelCard>
    </View>
  );

  const renderList = () => (
    <FlashList
      key={pageHeight}
      ref={listRef}
      pagingEnabled
      data={reels}
      renderItem={renderReel}
      keyExtractor={reel => reel.id}
      initialScrollIndex={activeReelId && activeIndex}
      maintainVisibleContentPosition={{disabled: true}}
      showsVerticalScrollIndicator={false}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({viewableItems}) =>
        setActiveIndex(viewableItems[0]?.index)
      }
      onEndReached={() => !endsWithLockedReel && loadNextPage(query)}
      onEndReachedThreshold={3}
      ListFooterComponent={
        endsWithLockedReel ? null : (
          <View style={{height: pageHeight}}>
            <FeedEnd
              query={query}
              isEmpty={reels.length === 0}
              action={endAction}
            />
          </View>
        )
      }
    />
  );

  return (
    <View
      testID="reel-feed"
      style={styles.container}
      onLayout={event => setPageHeight(event.nativeEvent.layout.height)}>
      {pageHeight > 0 && (
        <QueryView
          query={query}
          skeletonHeights={[pageHeight * 0.3, pageHeight * 0.65]}>
          {renderList}
        </QueryView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  page: {paddingBottom: 8},
});

export default ReelFeed;
