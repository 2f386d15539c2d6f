import NetInfo from '@react-native-community/netinfo';
import type { System } from '../lib/system';

// Left on, NetInfo would keep calling a Google host to learn whether there is internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onNetworkChange: System['onNetworkChange'] = listener =>
  NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
