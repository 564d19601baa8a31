import { networkInterfaces } from 'node:os';

export const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(network => network?.family === 'IPv4' && !network.internal)?.address ?? 'localhost';
