import {useEffect, useState} from 'react';
import Button from '../../components/Button';
import strings from './strings';

const RESEND_DELAY_SECONDS = 30;

/** Disabled for RESEND_DELAY_SECONDS after it mounts. */
const ResendButton = props => {
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);
  useEffect(() => {
    // Timers pause while the learner is in the mail app, so each tick reads the clock.
    const endTime = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, Math.round((endTime - Date.now()) / 1000)),
        ),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <Button
      variant="text"
      label={
        remainingSeconds > 0
          ? strings.formatResendDelay(remainingSeconds)
          : strings.resendCode
      }
      disabled={remainingSeconds > 0}
      {...props}
    />
  );
};

export default ResendButton;
