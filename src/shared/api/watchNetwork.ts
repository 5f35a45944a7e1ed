import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google host. The app's own requests show whether its server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Reports when the device loses its network, regains it, or moves to another kind of network,
 * which ends open sockets without an error. Returns a function that unsubscribes.
 */
export function watchNetwork(
  onChange: (isConnected: boolean) => void,
): () => void {
  let previousType: string | undefined;
  return NetInfo.addEventListener(state => {
    const isConnected = state.isConnected !== false;
    const type = isConnected ? state.type : 'none';
    const hasChanged =
      previousType === undefined ? !isConnected : type !== previousType;
    previousType = type;
    if (hasChanged) {
      onChange(isConnected);
    }
  });
}
