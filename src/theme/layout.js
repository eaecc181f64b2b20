export const PAGE_MARGIN = 20;
export const GAP = 12;
export const MIN_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = 56;
export const RADIUS = {button: 15, card: 20, hero: 32, pill: 999};

/** The brand shape: three round corners and a nearly square bottom-left one. */
export const createBrandCorners = radius => ({
  borderRadius: radius,
  borderBottomLeftRadius: 4,
});
