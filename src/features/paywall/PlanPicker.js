import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import RadioCard from '../../components/RadioCard';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {
  calculateYearlyDiscountPercent,
  getBillingPeriod,
} from '../../domain/plans';
import {GAP} from '../../theme';
import strings from './strings';

const PlanCard = ({plan, yearlyDiscountPercent, isSelected, onPress}) => {
  const period = getBillingPeriod(plan.productId);
  return (
    <RadioCard isSelected={isSelected} onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <Text variant="label" size={15} color="text">
          {strings.periods[period]}
        </Text>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'muted'}
          size={20}
        />
      </View>
      <Text variant="heading" size={20}>
        {plan.displayPrice}
      </Text>
      <View style={styles.line}>
        <Text variant="caption">{strings.recurrences[period]}</Text>
        {period === 'year' && yearlyDiscountPercent > 0 && (
          <Tag
            label={strings.formatDiscount(yearlyDiscountPercent)}
            background="yellow"
            color="onAccent"
          />
        )}
      </View>
    </RadioCard>
  );
};

const PlanPicker = ({plans, productId, onChange}) => (
  <View role="radiogroup" aria-label={strings.plan} style={styles.row}>
    {plans.map(plan => (
      <PlanCard
        key={plan.productId}
        plan={plan}
        yearlyDiscountPercent={calculateYearlyDiscountPercent(plans)}
        isSelected={plan.productId === productId}
        onPress={() => onChange(plan.productId)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  card: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 24,
  },
});

export default PlanPicker;
