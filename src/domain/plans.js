const MONTHS_PER_YEAR = 12;

/** The subscription products of both stores, by billing period, in display order. */
export const PRODUCT_IDS = {
  year: 'toti_premium_yearly',
  month: 'toti_premium_monthly',
};

export const getBillingPeriod = productId =>
  Object.keys(PRODUCT_IDS).find(period => PRODUCT_IDS[period] === productId);

export const findPlan = (plans, productId) =>
  plans.find(plan => plan.productId === productId);

/** The yearly plan's discount on twelve monthly payments, rounded down; 0 without both plans. */
export const calculateYearlyDiscountPercent = plans => {
  const yearlyPlan = findPlan(plans, PRODUCT_IDS.year);
  const monthlyPlan = findPlan(plans, PRODUCT_IDS.month);
  if (!yearlyPlan || !monthlyPlan) {
    return 0;
  }
  const fullPrice = monthlyPlan.price * MONTHS_PER_YEAR;
  return Math.max(
    0,
    Math.floor((100 * (fullPrice - yearlyPlan.price)) / fullPrice),
  );
};
