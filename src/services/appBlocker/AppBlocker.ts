import type {
  AccessStatus,
  BlockingPlatform,
} from '../../domain/blocking/access';
import type {
  AppSelection,
  InstalledApp,
} from '../../domain/blocking/appSelection';
import type {BlockSession} from '../../domain/blocking/block';

export interface AppBlocker {
  readonly platform: BlockingPlatform;
  getAccessStatus(): Promise<AccessStatus>;
  /** Android opens a Settings page and resolves without waiting for the user. */
  requestAccess(): Promise<AccessStatus>;
  /** iOS only. Shows the system picker, and resolves to null on Cancel. */
  selectApps(previous: AppSelection | null): Promise<AppSelection | null>;
  /** Android only. The apps that can be blocked, sorted by label. */
  listApps(): Promise<InstalledApp[]>;
  /**
   * Hands the remaining windows to the system, replacing any earlier ones.
   * Rejects unless the system then enforces them.
   */
  startBlock(block: BlockSession): Promise<void>;
  endBlock(): Promise<void>;
}
