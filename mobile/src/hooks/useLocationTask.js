import { useState } from 'react';
import useTask from './useTask';

const SETTINGS_REASONS = ['locationDenied', 'backgroundLocationDenied', 'locationServicesOff'];

/** An inline `useTask` that also returns `needsSettings`: true if its error is resolved in the system settings. */
export default function useLocationTask(work) {
  const [needsSettings, setNeedsSettings] = useState(false);

  async function runWork(...args) {
    try {
      await work(...args);
    } catch (error) {
      setNeedsSettings(SETTINGS_REASONS.includes(error.reason));
      throw error;
    }
  }

  return { ...useTask(runWork, { inline: true }), needsSettings };
}
