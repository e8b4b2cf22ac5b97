import type {LocaleSettings} from '../../domain/settings/localeSettings';

export interface SystemMonitor {
  isInForeground(): boolean;
  /** Calls `listener` when the result of `isInForeground` may have changed. */
  subscribe(listener: () => void): void;
  getLocaleSettings(): LocaleSettings;
}
