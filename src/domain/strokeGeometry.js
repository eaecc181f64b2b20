// A point is [x, y]. A path is a non-empty array of points.

export const getDistance = ([x1, y1], [x2, y2]) =>
  Math.sqrt((x2 - x1) ** 2 + (y2 - y1) ** 2);

export const getLastPoint = path => path[path.length - 1];

export const reversePath = path => [...path].reverse();

export const getPathLength = path =>
  path
    .slice(1)
    .reduce(
      (length, point, index) => length + getDistance(path[index], point),
      0,
    );

const interpolatePoint = ([x1, y1], [x2, y2], fraction) => [
  x1 + (x2 - x1) * fraction,
  y1 + (y2 - y1) * fraction,
];

const getDistanceToSegment = (point, start, end) => {
  const squaredLength = getDistance(start, end) ** 2;
  if (squaredLength === 0) {
    return getDistance(point, start);
  }
  const dotProduct =
    (point[0] - start[0]) * (end[0] - start[0]) +
    (point[1] - start[1]) * (end[1] - start[1]);
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return getDistance(point, interpolatePoint(start, end, fraction));
};

const getDistanceToPath = (point, path) =>
  Math.min(
    ...path
      .slice(1)
      .map((end, index) => getDistanceToSegment(point, path[index], end)),
  );

/** Returns the largest distance from a point of either path to the other path. */
export const getHausdorffDistance = (firstPath, secondPath) =>
  Math.max(
    ...firstPath.map(point => getDistanceToPath(point, secondPath)),
    ...secondPath.map(point => getDistanceToPath(point, firstPath)),
  );

/**
 * Replaces each run of points within `radius` of their centroid with that
 * centroid. The endpoints and widely spaced corners stay where they are.
 */
export const smoothPath = (path, radius) => {
  const centroids = [];
  let runLength = 0;
  path.slice(1, -1).forEach(point => {
    if (
      runLength > 0 &&
      getDistance(getLastPoint(centroids), point) <= radius
    ) {
      runLength += 1;
      centroids.push(interpolatePoint(centroids.pop(), point, 1 / runLength));
    } else {
      runLength = 1;
      centroids.push(point);
    }
  });
  return [path[0], ...centroids, getLastPoint(path)];
};

/** Returns `pointCount` points, at least 2, evenly spaced along `path`. */
export const resamplePath = (path, pointCount) => {
  const spacing = getPathLength(path) / (pointCount - 1);
  const samples = [];
  let offset = 0;
  path.slice(1).forEach((end, index) => {
    const segmentLength = getDistance(path[index], end);
    while (samples.length * spacing < offset + segmentLength) {
      samples.push(
        interpolatePoint(
          path[index],
          end,
          (samples.length * spacing - offset) / segmentLength,
        ),
      );
    }
    offset += segmentLength;
  });
  return Array.from(
    {length: pointCount},
    (_, index) => samples[index] ?? getLastPoint(path),
  );
};

/** Translates `path` so that the mean of its points is the origin. */
export const centerPath = path => {
  const meanX = path.reduce((sum, [x]) => sum + x, 0) / path.length;
  const meanY = path.reduce((sum, [, y]) => sum + y, 0) / path.length;
  return path.map(([x, y]) => [x - meanX, y - meanY]);
};

/** Returns the mean distance between the points of equal index in two paths. */
export const getMeanDistance = (firstPath, secondPath) =>
  firstPath.reduce(
    (sum, point, index) => sum + getDistance(point, secondPath[index]),
    0,
  ) / firstPath.length;

const getHeading = path => {
  const [startX, startY] = path[0];
  const [endX, endY] = getLastPoint(path);
  return (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
};

/** Returns the angle between two paths' start-to-end vectors, 0 to 180 degrees. */
export const getAngleBetween = (firstPath, secondPath) => {
  const difference = Math.abs(getHeading(firstPath) - getHeading(secondPath));
  return Math.min(difference, 360 - difference);
};
