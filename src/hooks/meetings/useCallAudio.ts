import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/hooks/app/useServices';

interface CallAudioOptions {
  isVideo: boolean;
  isInRoom: boolean;
  isRinging: boolean;
}

/** The phone's call session, its speaker and the ringback tone. */
export const useCallAudio = ({ isVideo, isInRoom, isRinging }: CallAudioOptions) => {
  const { t } = useTranslation('meetings');
  const { rtc } = useAdapters();
  const [isSpeakerOn, setIsSpeakerOn] = useState(isVideo);
  const notificationText = t('ongoing');

  useEffect(() => {
    if (isInRoom) return rtc.startCallSession({ isVideo, notificationText });
  }, [isInRoom, isVideo, notificationText, rtc]);

  // After the effect above, because starting a session resets the route.
  useEffect(() => {
    if (isInRoom) rtc.forceSpeaker(isSpeakerOn === isVideo ? null : isSpeakerOn);
  }, [isInRoom, isSpeakerOn, isVideo, rtc]);

  useEffect(() => {
    if (isRinging) return rtc.startRingback();
  }, [isRinging, rtc]);

  return { isSpeakerOn, toggleSpeaker: () => setIsSpeakerOn(!isSpeakerOn) };
};
