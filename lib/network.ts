import NetInfo from '@react-native-community/netinfo';
import { createObservable, type Observable } from './observable';

/** Returns whether the device has a network. An unknown state counts as online. */
export function createNetworkMonitor(): Observable<boolean> {
  // The reachability check would contact a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = createObservable(true);
  NetInfo.addEventListener((state) => isOnline.setValue(state.isConnected !== false));
  return isOnline;
}
