import { focusManager } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSocketEvent } from '@/hooks/app/useSocketEvent';

export const useIsAppActive = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

export const useIsSocketConnected = () => {
  const { realtime } = useServices();
  const [isConnected, setIsConnected] = useState(realtime.isConnected);
  useSocketEvent('connect', () => setIsConnected(true));
  useSocketEvent('disconnect', () => setIsConnected(false));
  return isConnected;
};
