import type {NetworkType} from '../../src/domain/downloads/download';
import type {NetworkMonitor} from '../../src/services/networkMonitor/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private listener?: (networkType: NetworkType) => void;

  /** With null, the system has not answered yet. */
  constructor(public networkType: NetworkType | null = 'wifi') {}

  /** Replaces the listener of an earlier launch. */
  subscribe(listener: (networkType: NetworkType) => void) {
    this.listener = listener;
    if (this.networkType) {
      listener(this.networkType);
    }
  }

  setNetworkType(networkType: NetworkType) {
    this.networkType = networkType;
    this.listener?.(networkType);
  }
}
