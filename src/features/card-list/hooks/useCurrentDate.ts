import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current date as of the last return to the foreground, so that "Today" does not go stale. */
export function useCurrentDate(): Date {
  const [currentDate, setCurrentDate] = useState(() => new Date());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setCurrentDate(new Date());
    });
    return () => subscription.remove();
  }, []);
  return currentDate;
}
