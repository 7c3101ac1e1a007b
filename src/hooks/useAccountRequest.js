import { useRef, useState } from 'react';
import { getAccountErrorMessage } from '../constants/accountMessages';

/** Runs one account request at a time. `errorMessage` describes the last failure. */
export function useAccountRequest() {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const isRunning = useRef(false);

  async function runRequest(request) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      setErrorMessage(getAccountErrorMessage(error));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, errorMessage, setErrorMessage, runRequest };
}
