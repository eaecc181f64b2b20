const BYTES_PER_MEGABYTE = 1000 * 1000;
const MAX_TOTAL_BYTES = 45 * BYTES_PER_MEGABYTE;
const ROOT_SOURCE = '/App.js';

const FORBIDDEN_SOURCE_PATTERNS = {
  'development code': /^\/(bench|dev|e2e|scripts|test)\/|^\/src\/.*\.test\.js$/,
  'dictionary or stroke data': /^\/(content|node_modules\/hanzi-writer-data)\//,
  'unused icon font': /\/Fonts\/(?!MaterialCommunityIcons\.)\w+\.ttf$/,
};

export const formatMegabytes = byteCount =>
  `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;

/** `sources` are the paths in a bundle's source map. `totalBytes` includes its assets. */
export const listBundleErrors = ({sources, totalBytes}) =>
  [
    // The patterns assume paths that start at the repository's root.
    !sources.includes(ROOT_SOURCE) && `sources must include ${ROOT_SOURCE}`,
    totalBytes > MAX_TOTAL_BYTES &&
      `bundle and assets must total at most ${formatMegabytes(MAX_TOTAL_BYTES)}; got ${formatMegabytes(totalBytes)}`,
    ...Object.entries(FORBIDDEN_SOURCE_PATTERNS).flatMap(
      ([category, pattern]) =>
        sources
          .filter(source => pattern.test(source))
          .map(source => `${category} is bundled: ${source}`),
    ),
  ].filter(Boolean);
