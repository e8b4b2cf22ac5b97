import type {LocaleSettings} from '../../domain/settings/localeSettings';

export interface SystemMonitor {
  isInForeground(): boolean;
  /** Calls `listener` when the result of `isInForeground` may have changed. */
  subscribe(listener: () => void): void;
  /** Makes `Date` follow the system's time zone. Hermes keeps the one it started with. */
  refreshTimeZone(): void;
  getLocaleSettings(): LocaleSettings;
}
