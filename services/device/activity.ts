import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_URL } from '../api/address';

// NetInfo's own probe goes to a Google host by default. Our calls show whether the server can be reached.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });

export interface ActivityWatcher {
  onNetwork: (connected: boolean) => void;
  onForeground: (inFront: boolean) => void;
}

export function watchActivity({ onNetwork, onForeground }: ActivityWatcher): () => void {
  const stopNetwork = NetInfo.addEventListener(
    ({ isConnected }) => isConnected !== null && onNetwork(isConnected),
  );
  const appState = AppState.addEventListener('change', (state) => onForeground(state === 'active'));
  return () => {
    stopNetwork();
    appState.remove();
  };
}
