import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Hero from '../../components/Hero';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import NewCardsPausedBanner from '../../components/NewCardsPausedBanner';
import Screen from '../../components/Screen';
import StatTiles from '../../components/StatTiles';
import sharedStrings from '../../components/strings';
import Text from '../../components/Text';
import {createLevelSetting, formatLevel} from '../../domain/levels';
import {MAX_DAILY_GOAL} from '../../domain/settings';
import {useSettings, useSettingsMutation} from '../../hooks/useSettings';
import strings from './strings';

const STATUS_BADGES = {
  onTime: {icon: 'check-bold', color: 'green'},
  covered: {icon: 'check-all', color: 'green'},
  late: {icon: 'speedometer', color: 'yellow'},
  levelSkipped: {icon: 'stairs-down', color: 'yellow'},
  unreachable: {icon: 'alert', color: 'coral'},
  today: {icon: 'star', color: 'yellow'},
  past: {icon: 'calendar-check', color: 'cyan'},
};

/** Returns the `{label, changes}` of the settings change that improves the pace, if there is one. */
const getOffer = (lang, {status, requiredGoal, exam}, dailyGoal) => {
  if (status === 'levelSkipped') {
    return {
      label: strings.formatSelectLevel(formatLevel(lang, exam.level)),
      changes: createLevelSetting(lang, exam.level),
    };
  }
  const goal = {late: requiredGoal, unreachable: MAX_DAILY_GOAL}[status];
  return goal > dailyGoal
    ? {
        label: sharedStrings.newCardLimit.formatRaiseGoal(goal),
        changes: {dailyGoal: goal},
      }
    : null;
};

const Workload = ({lang, pace}) => {
  const {dailyGoal, targets} = useSettings();
  const {remainingCount, requiredGoal, firstLevel, exam} = pace;
  const notes = [
    firstLevel < exam.level &&
      strings.formatLevelRange(
        formatLevel(lang, firstLevel),
        formatLevel(lang, exam.level),
      ),
    targets.length > 1 && strings.sharedGoal,
  ].filter(Boolean);
  return (
    <>
      <NewCardsPausedBanner />
      <StatTiles
        stats={[
          {
            icon: 'cards',
            color: 'cyan',
            value: remainingCount,
            label: strings.remainingWords,
          },
          {
            icon: 'target',
            color: 'yellow',
            value: dailyGoal,
            label: strings.currentGoal,
          },
          {
            icon: 'flag-checkered',
            color: 'green',
            value: requiredGoal ?? `${MAX_DAILY_GOAL}+`,
            label: strings.requiredGoal,
          },
        ]}
      />
      {notes.length > 0 && <Banner message={notes.join(' ')} />}
    </>
  );
};

const PaceReport = ({header, lang, pace, onEdit}) => {
  const {dailyGoal} = useSettings();
  const update = useSettingsMutation();
  const {status, exam, dayCount, remainingCount} = pace;
  const offer = getOffer(lang, pace, dailyGoal);
  const editVariant = status === 'past' ? 'primary' : 'outlined';
  return (
    <Screen
      header={header}
      footer={
        <>
          {offer && (
            <Button
              label={offer.label}
              isLoading={update.isPending}
              onPress={() => update.mutate(offer.changes)}
            />
          )}
          <Button
            variant={offer ? 'text' : editVariant}
            label={strings.editExam}
            onPress={onEdit}
          />
        </>
      }>
      <Hero
        title={sharedStrings.formatExamTitle(formatLevel(lang, exam.level))}>
        <Text variant="title" size={42} color="onAccent">
          {Math.abs(dayCount)}
        </Text>
        <Text size={15} color="onAccent">
          {strings.formatDayCountCaption(dayCount, exam.date)}
        </Text>
      </Hero>
      <ListCard>
        <ListRow
          {...STATUS_BADGES[status]}
          aria-live="polite"
          title={sharedStrings.paceStatuses[status]}
          description={strings.explanations[status](pace)}
        />
      </ListCard>
      {dayCount > 0 && remainingCount > 0 && (
        <Workload lang={lang} pace={pace} />
      )}
    </Screen>
  );
};

export default PaceReport;
