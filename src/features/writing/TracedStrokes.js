import {shouldShowHint} from '../../domain/tracing';
import FilledStrokes from './FilledStrokes';
import RejectedStroke from './RejectedStroke';
import StrokeHint from './StrokeHint';

/** The accepted strokes, the hint and the last rejected stroke of `tracing`. */
const TracedStrokes = ({strokes, tracing}) => (
  <>
    <FilledStrokes
      testID="accepted-stroke"
      strokes={strokes.slice(0, tracing.strokeIndex)}
      color="green"
    />
    {shouldShowHint(tracing) && (
      <StrokeHint stroke={strokes[tracing.strokeIndex]} />
    )}
    {tracing.rejectedStroke && (
      <RejectedStroke
        key={tracing.errorCount}
        points={tracing.rejectedStroke.points}
      />
    )}
  </>
);

export default TracedStrokes;
