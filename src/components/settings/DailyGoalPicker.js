import {MAX_DAILY_GOAL, MIN_DAILY_GOAL} from '../../domain/settings';
import Card from '../Card';
import OptionCard from '../OptionCard';
import Stepper from '../Stepper';
import Text from '../Text';
import strings from './strings';

const PRESET_GOALS = [5, 10, 20, 30];
const DAYS_PER_MONTH = 30;
// Includes the reviews that each new card causes on later days.
const MINUTES_PER_NEW_CARD = 1;

const DailyGoalPicker = ({value, onChange}) => (
  <>
    <Card>
      <Stepper
        label={strings.dailyGoal}
        value={value}
        canDecrease={value > MIN_DAILY_GOAL}
        canIncrease={value < MAX_DAILY_GOAL}
        onStep={direction => onChange(value + direction)}
      />
      <Text color="muted" align="center">
        {strings.formatMonthlyWords(value * DAYS_PER_MONTH)}
      </Text>
    </Card>
    {PRESET_GOALS.map(goal => (
      <OptionCard
        key={goal}
        badgeLabel={goal}
        title={strings.goalNames[goal]}
        description={strings.formatGoalDuration(goal * MINUTES_PER_NEW_CARD)}
        isSelected={goal === value}
        onPress={() => onChange(goal)}
      />
    ))}
  </>
);

export default DailyGoalPicker;
