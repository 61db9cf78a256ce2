import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {getAdapter} from 'axios';
import type {AppStateAdapter, NetworkAdapter} from '../interfaces';

/** An unknown state (null) counts as connected, so that requests are attempted. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

/** Call this once: `NetInfo.configure` discards existing listeners. */
export function createNetworkAdapter(
  appState: AppStateAdapter,
): NetworkAdapter {
  // The reachability check would poll a Google host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // iOS delivers no network events in the background.
  appState.subscribe(status => {
    if (status === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    // React Native implements fetch on XMLHttpRequest, with an extra Blob copy.
    httpAdapter: getAdapter('xhr'),
    isConnected: async () => hasConnection(await NetInfo.refresh()),
    subscribe(listener) {
      // NetInfo also reports the initial state and changes of signal strength.
      let isConnected = true;
      return NetInfo.addEventListener(state => {
        if (hasConnection(state) !== isConnected) {
          isConnected = !isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
