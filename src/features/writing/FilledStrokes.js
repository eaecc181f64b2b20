import {Path} from 'react-native-svg';
import {useColors} from '../../theme';
import CharacterLayer from './CharacterLayer';

/** `color` is the name of a colour token. */
const FilledStrokes = ({strokes, color, testID}) => {
  const colors = useColors();
  return (
    <CharacterLayer>
      {strokes.map(({outline}, index) => (
        <Path key={index} testID={testID} d={outline} fill={colors[color]} />
      ))}
    </CharacterLayer>
  );
};

export default FilledStrokes;
