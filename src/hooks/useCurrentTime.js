import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 30000;

export const useCurrentTime = () => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
};
