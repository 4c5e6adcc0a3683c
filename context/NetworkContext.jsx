/** Whether the device is online. iOS misses changes made in the background, hence the refresh. */
import { createContext, use, useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

const NetworkContext = createContext(true);

export function NetworkProvider({ children }) {
  const { network, device } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => network.subscribeToStatus(setIsOnline), [network]);
  useEffect(() => device.subscribeToForeground(network.refreshStatus), [device, network]);

  return <NetworkContext value={isOnline}>{children}</NetworkContext>;
}

export function useIsOnline() {
  return use(NetworkContext);
}
