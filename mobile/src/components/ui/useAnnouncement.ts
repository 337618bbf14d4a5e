import { useEffect } from 'react';
import { services } from '../../services/appServices';

/**
 * Announces a non-empty `message` on mount and whenever it changes. VoiceOver and TalkBack do not announce the
 * `alert` and `status` roles, and React Native's Text ignores `aria-live`.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) services().device.screenReader.announceMessage(message);
  }, [message]);
}
