import { createContext, useContext } from 'react';

import type { Services } from '@/services/startup';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
};

export const useAdapters = () => useServices().adapters;
