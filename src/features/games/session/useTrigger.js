import {useEffect, useEffectEvent} from 'react';

/** Calls `callback(trigger)` each time `trigger` takes a new truthy value, also on mount. */
export const useTrigger = (trigger, callback) => {
  const handleTrigger = useEffectEvent(callback);
  useEffect(() => {
    if (trigger) {
      handleTrigger(trigger);
    }
  }, [trigger]);
};
