import { useEffect, useState } from 'react';

import { Text } from '@/components/ui';
import { formatDuration } from '@/utils/durations';

/** Its own component, so that a tick redraws nothing else. */
export const ElapsedTime = ({ since }: { since: string }) => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Text variant="secondary">{formatDuration(Math.max(0, now - Date.parse(since)) / 1000)}</Text>
  );
};
