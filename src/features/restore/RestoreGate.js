import {useState} from 'react';
import {useQueueStatusQuery} from '../../hooks/useQueueStatus';
import RestoreScreen from './RestoreScreen';

/** On a new phone, shows the first pull's progress in place of `children`. */
const RestoreGate = ({children}) => {
  const {data: queueStatus, isFetched} = useQueueStatusQuery();
  const [isSkipped, setIsSkipped] = useState(false);
  if (!isFetched) {
    return null;
  }
  return queueStatus?.hasCompletedPull === false && !isSkipped ? (
    <RestoreScreen onSkip={() => setIsSkipped(true)} />
  ) : (
    children
  );
};

export default RestoreGate;
