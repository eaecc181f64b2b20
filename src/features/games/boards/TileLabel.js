import {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import Reading from '../../../components/Reading';
import Text from '../../../components/Text';
import {
  fitText,
  TILE_LINE_HEIGHT_RATIO,
} from '../../../domain/games/textFitting';
import {TILE_INSET} from './Tile';

const MAX_HAN_FONT_SIZE = 30;
const MAX_FONT_SIZE = 17;
const MAX_READING_FONT_SIZE = 12;
const READING_HEIGHT = 16;
const READING_GLYPH_WIDTH = 0.6;

/** A headword or a meaning, fitted to a tile of `width` × `height`. */
const TileLabel = ({
  tile: {item, text, isHeadword},
  width,
  height,
  color = 'heading',
}) => {
  const {fontScale} = useWindowDimensions();
  const isHan = isHeadword && item.lang === 'zh';
  const contentWidth = width - 2 * TILE_INSET;
  const {lines, fontSize} = fitText(text, {
    width: contentWidth,
    height: height - 2 * TILE_INSET - (isHan ? READING_HEIGHT : 0),
    maxFontSize: (isHan ? MAX_HAN_FONT_SIZE : MAX_FONT_SIZE) * fontScale,
  });
  return (
    <>
      <Text
        variant={isHeadword ? 'label' : 'body'}
        color={color}
        size={fontSize}
        align="center"
        allowFontScaling={false}
        style={{lineHeight: fontSize * TILE_LINE_HEIGHT_RATIO}}>
        {lines.join('\n')}
      </Text>
      {isHan && (
        <Reading
          lang={item.lang}
          reading={item.reading}
          size={Math.min(
            MAX_READING_FONT_SIZE,
            contentWidth / (item.reading.length * READING_GLYPH_WIDTH),
          )}
          allowFontScaling={false}
          numberOfLines={1}
        />
      )}
    </>
  );
};

export default memo(TileLabel);
