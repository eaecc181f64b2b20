import Svg, {Circle, G, Path} from 'react-native-svg';
import {useColors} from '../theme';
import {LIGHT_COLORS as PALETTE} from '../theme/colors';

const LINE_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

const OpenEye = ({x, y}) => (
  <>
    <Circle cx={x} cy={y} r={12} fill={PALETTE.onAccent} />
    <Circle cx={x + 4} cy={y - 5} r={4} fill={PALETTE.white} />
  </>
);

const ClosedEye = ({path}) => (
  <Path d={path} stroke={PALETTE.onAccent} strokeWidth={7} {...LINE_PROPS} />
);

// `marks` is a line drawing beside the head: rays, a question mark or two Zs.
const POSES = {
  default: {eye: <OpenEye x={121} y={86} />},
  success: {
    eye: <ClosedEye path="M105 93q13-22 26 0" />,
    marks: 'M140 30l5-15M158 42l12-12M170 59l16-5',
  },
  empty: {
    eye: <OpenEye x={124} y={78} />,
    marks: 'M160 22c0-15 22-15 22-1 0 9-11 9-11 18m0 12v.1',
  },
  offline: {
    eye: <ClosedEye path="M104 86q14 16 28 0" />,
    marks: 'M150 34h13l-13 15h13M172 10h18l-18 21h18',
  },
};

/** `pose` is default, success, empty or offline. */
const Mascot = ({size, pose = 'default', isMirrored = false}) => {
  const colors = useColors();
  const {eye, marks} = POSES[pose];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <G transform={isMirrored ? 'translate(200 0) scale(-1 1)' : undefined}>
        <Path
          d="M92 42C80 30 78 16 84 5c13 7 20 21 19 37z"
          fill={PALETTE.coral}
        />
        <Path
          d="M84 47C68 42 58 31 57 18c16 1 29 11 36 25z"
          fill={PALETTE.yellow}
        />
        <Path
          d="M74 54C60 55 47 49 41 38c14-4 29 0 40 9z"
          fill={PALETTE.green}
        />
        <Path
          d="M26 188V106c0-38 30-68 68-68s68 30 68 68v14c0 38-30 68-68 68z"
          fill={PALETTE.primary}
        />
        <Path
          d="M80 188c0-32 20-56 48-56 12 0 23 4 30 11-9 26-34 45-64 45z"
          fill={PALETTE.yellow}
        />
        <Path
          d="M26 188v-26c0-23 15-40 36-40 17 0 28 12 28 27 0 24-27 39-64 39z"
          fill={PALETTE.cyan}
        />
        <Circle cx={118} cy={88} r={28} fill={PALETTE.white} />
        {eye}
        <Path
          d="M143 104h26c0 13-8 21-17 21-6 0-9-9-9-21z"
          fill={PALETTE.error}
        />
        <Path
          d="M142 104c-1-18 5-30 18-30 18 0 30 15 28 33-1 8-5 15-11 20 0-15-10-23-35-23z"
          fill={PALETTE.coral}
        />
        {marks && (
          <Path
            d={marks}
            stroke={pose === 'success' ? colors.yellow : colors.brand}
            strokeWidth={6}
            {...LINE_PROPS}
          />
        )}
      </G>
    </Svg>
  );
};

export default Mascot;
