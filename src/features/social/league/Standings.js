import {Fragment, useRef, useState} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import ProfileSheet from '../users/ProfileSheet';
import RankingRow, {RANKING_ROW_HEIGHT} from '../users/RankingRow';
import strings from './strings';

const ZoneLabel = ({label, icon, color}) => (
  <View style={styles.zoneLabel}>
    <Icon name={icon} color={color} size={18} />
    <Text variant="captionBold" size={14} color={color}>
      {label}
    </Text>
    <Icon name={icon} color={color} size={18} />
  </View>
);

const Standings = ({league, refreshProps}) => {
  const {standings, promotionCount, demotionCount} = league;
  const scrollRef = useRef(null);
  const [selectedProfile, setSelectedProfile] = useState(null);
  const firstDemotedRank = standings.length - demotionCount + 1;

  const getRankColor = rank => {
    if (rank <= promotionCount) {
      return 'success';
    }
    return rank >= firstDemotedRank ? 'error' : 'muted';
  };
  const centerOwnRow = ({nativeEvent: {layout}}) => {
    const index = standings.findIndex(
      ({profile}) => profile?.relationship === 'self',
    );
    const rowCountAbove =
      Math.floor(layout.height / RANKING_ROW_HEIGHT / 2) - 1;
    const offset = (index - Math.max(0, rowCountAbove)) * RANKING_ROW_HEIGHT;
    scrollRef.current?.scrollTo({y: Math.max(0, offset), animated: false});
  };

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollRef}
        onLayout={centerOwnRow}
        refreshControl={<RefreshControl {...refreshProps} />}>
        {standings.map(standing => (
          <Fragment key={standing.rank}>
            {standing.rank === firstDemotedRank && (
              <ZoneLabel
                label={strings.demotionZone}
                icon="arrow-down-bold"
                color="error"
              />
            )}
            <RankingRow
              {...standing}
              rankColor={getRankColor(standing.rank)}
              onOpenProfile={setSelectedProfile}
            />
            {standing.rank === promotionCount && (
              <ZoneLabel
                label={strings.promotionZone}
                icon="arrow-up-bold"
                color="success"
              />
            )}
          </Fragment>
        ))}
      </ScrollView>
      {selectedProfile && (
        <ProfileSheet
          profile={selectedProfile}
          onDismiss={() => setSelectedProfile(null)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexShrink: 1, overflow: 'hidden', padding: 0},
  zoneLabel: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    paddingVertical: 8,
  },
});

export default Standings;
