import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const TEXT_DIRECTORIES = ['content', 'src'];

// Latin with its extensions, IPA, diacritics, Greek (θ) and Cyrillic; punctuation to arrows.
const ALPHABETIC_RANGES = [
  [0x20, 0x4ff],
  [0x1e00, 0x1eff],
  [0x2000, 0x2212],
];

const listAlphabeticCharacters = () =>
  ALPHABETIC_RANGES.flatMap(([first, last]) =>
    Array.from({length: last - first + 1}, (_, index) =>
      String.fromCodePoint(first + index),
    ),
  );

/** Lists the Han characters and full-width punctuation that the app's text and content use. */
const listHanCharacters = () =>
  TEXT_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), {
      recursive: true,
      withFileTypes: true,
    }),
  )
    .filter(file => file.isFile())
    .flatMap(
      file =>
        readFileSync(path.join(file.parentPath, file.name), 'utf8').match(
          /[\p{sc=Han}\u3000-\u303f\uff00-\uffef…]/gu,
        ) ?? [],
    );

export const buildFonts = async outputDirectory => {
  const alphabeticCharacters = listAlphabeticCharacters();
  const fonts = [
    ['nunito/600SemiBold/Nunito_600SemiBold.ttf', alphabeticCharacters],
    ['nunito/800ExtraBold/Nunito_800ExtraBold.ttf', alphabeticCharacters],
    ['noto-sans/400Regular/NotoSans_400Regular.ttf', alphabeticCharacters],
    ['noto-sans/700Bold/NotoSans_700Bold.ttf', alphabeticCharacters],
    ['noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf', listHanCharacters()],
  ];
  for (const [fontPath, characters] of fonts) {
    const font = readFileSync(
      require.resolve(`@expo-google-fonts/${fontPath}`),
    );
    const subset = await subsetFont(font, [...new Set(characters)].join(''));
    writeFileSync(path.join(outputDirectory, path.basename(fontPath)), subset);
  }
};
