// The stored form of a character's strokes. Strokes are separated by ";". A stroke is its outline's
// SVG commands, its outline's points and its median's points, separated by ",". Each coordinate is
// the Base64 VLQ of its offset from the previous point.
import {decode, encode} from 'vlq';

const POINT_COUNTS = {M: 1, L: 1, Q: 2, C: 3, Z: 0};

const encodeCoordinates = coordinates =>
  encode(
    coordinates
      .map(Math.round)
      .map((value, index, values) => value - (values[index - 2] ?? 0)),
  );

const decodePoints = text => {
  const offsets = decode(text);
  const points = [];
  let point = [0, 0];
  for (let index = 0; index < offsets.length; index += 2) {
    point = [point[0] + offsets[index], point[1] + offsets[index + 1]];
    points.push(point);
  }
  return points;
};

const buildOutline = (commands, points) =>
  [...commands]
    .flatMap(command => [
      command,
      ...points.splice(0, POINT_COUNTS[command]).flat(),
    ])
    .join(' ');

/** Encodes a character file of hanzi-writer-data, with coordinates rounded to integers. */
export const encodeStrokes = ({strokes, medians}) =>
  strokes
    .map((outline, index) =>
      [
        outline.match(/[A-Z]/g).join(''),
        encodeCoordinates(outline.match(/-?[\d.]+/g).map(Number)),
        encodeCoordinates(medians[index].flat()),
      ].join(','),
    )
    .join(';');

/** @returns {{outline: string, median: number[][]}[]} `outline` is SVG path data. */
export const decodeStrokes = text =>
  text.split(';').map(stroke => {
    const [commands, outlinePoints, medianPoints] = stroke.split(',');
    return {
      outline: buildOutline(commands, decodePoints(outlinePoints)),
      median: decodePoints(medianPoints),
    };
  });
