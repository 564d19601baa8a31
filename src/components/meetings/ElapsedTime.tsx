import { useEffect, useState } from 'react';

import { Text } from '@/components/ui';

const formatElapsed = (totalSeconds: number) => {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = new Date(totalSeconds * 1000).toISOString().slice(14, 19);
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
};

/** Its own component, so that a tick redraws nothing else. */
export const ElapsedTime = ({ since }: { since: string }) => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Text variant="secondary">
      {formatElapsed(Math.max(0, Math.floor((now - Date.parse(since)) / 1000)))}
    </Text>
  );
};
