import { useEffect, useEffectEvent } from 'react';

import type { IncomingEvents } from '@/services/realtime/connection';

import { useServices } from './useServices';

/** Calls `listener` for each `name` event while mounted. Use `connect` to catch up after a gap. */
export const useSocketEvent = <Name extends keyof IncomingEvents>(
  name: Name,
  listener: (payload: IncomingEvents[Name]) => void
) => {
  const { realtime } = useServices();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => realtime.subscribe(name, payload => handleEvent(payload)), [name, realtime]);
};
