import { useCallback, useEffect, useRef, useState } from 'react';
import { reportFailure } from '../components/ui';
import { i18n } from '../i18n';
import { services } from '../services/appServices';

interface ReadAloud {
  isReading: boolean;
  toggleReading: () => void;
}

/** Speech stops when `text` changes or the component unmounts. */
export function useReadAloud(text: string): ReadAloud {
  const [isReading, setIsReading] = useState(false);
  const isReadingRef = useRef(false);
  const stopReading = useCallback(() => {
    if (isReadingRef.current) services().device.speech.stop().catch(reportFailure);
  }, []);
  useEffect(() => stopReading, [stopReading, text]);

  function updateReading(value: boolean): void {
    isReadingRef.current = value;
    setIsReading(value);
  }

  function toggleReading(): void {
    if (isReadingRef.current) return stopReading();
    updateReading(true);
    void services()
      .device.speech.speak(text, i18n.language)
      .catch(reportFailure)
      .finally(() => updateReading(false));
  }

  return { isReading, toggleReading };
}
