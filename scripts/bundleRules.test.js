import {listBundleErrors} from './bundleRules';

const FONT_DIRECTORY =
  '/node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts';
const VALID_BUNDLE = {
  sources: ['/App.js', `${FONT_DIRECTORY}/MaterialCommunityIcons.ttf`],
  totalBytes: 45000000,
};

test('a bundle of 45 MB passes', () => {
  expect(listBundleErrors(VALID_BUNDLE)).toEqual([]);
});

test('a bundle above 45 MB fails', () => {
  expect(listBundleErrors({...VALID_BUNDLE, totalBytes: 45100000})).toEqual([
    'bundle and assets must total at most 45.0 MB; got 45.1 MB',
  ]);
});

test('a source map with another root fails', () => {
  expect(
    listBundleErrors({...VALID_BUNDLE, sources: ['/toti/App.js']}),
  ).toEqual(['sources must include /App.js']);
});

test.each([
  '/dev/billing.fake.js',
  '/src/db/words.test.js',
  '/node_modules/hanzi-writer-data/学.json',
  `${FONT_DIRECTORY}/Ionicons.ttf`,
])('a bundle with %s fails', source => {
  const sources = [...VALID_BUNDLE.sources, source];
  expect(listBundleErrors({...VALID_BUNDLE, sources})).toEqual([
    expect.stringContaining(source),
  ]);
});
