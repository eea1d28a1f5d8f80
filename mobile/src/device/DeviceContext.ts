import { createContext, useContext } from 'react';
import type { Device } from './device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('The entry point handed no device to <App>.');
  return device;
}
