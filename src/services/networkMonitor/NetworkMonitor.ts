import type {NetworkType} from '../../domain/downloads/download';

export interface NetworkMonitor {
  /** Calls `listener` once the type is known, and after each change. */
  subscribe(listener: (networkType: NetworkType) => void): void;
}
