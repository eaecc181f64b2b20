import {useState} from 'react';
import {useQueueStatus} from '../../hooks/useQueueStatus';
import RestoreScreen from './RestoreScreen';

/** On a new phone, shows the first pull's progress in place of `children`. */
const RestoreGate = ({children}) => {
  const queueStatus = useQueueStatus();
  const [isSkipped, setIsSkipped] = useState(false);
  if (!queueStatus) {
    return null;
  }
  return queueStatus.hasCompletedPull || isSkipped ? (
    children
  ) : (
    <RestoreScreen onSkip={() => setIsSkipped(true)} />
  );
};

export default RestoreGate;
