import {BOX_SIZE} from '../../domain/strokeMatching';

// hanzi-writer-data's box is 1,024 units wide. Its y axis points up, and its top edge is at y = 900.
const BOX_TOP = 900;
const PADDING = 48;
const VIEW_SIZE = BOX_SIZE + 2 * PADDING;

export const VIEW_BOX = `0 0 ${VIEW_SIZE} ${VIEW_SIZE}`;
export const CHARACTER_TRANSFORM = `translate(${PADDING} ${PADDING + BOX_TOP}) scale(1 -1)`;

/** Converts a position in a square view of `size` points to hanzi-writer-data's coordinates. */
export const convertToCharacterPoint = ({x, y}, size) => {
  'worklet';
  const scale = VIEW_SIZE / size;
  return [x * scale - PADDING, BOX_TOP + PADDING - y * scale];
};

/** Returns SVG path data for a polyline. With no `points`, the path draws nothing. */
export const formatPolyline = points => {
  'worklet';
  return points.length > 0 ? `M${points.join('L')}` : 'M0,0';
};
