import type {LocaleSettings} from '../../src/domain/settings/localeSettings';
import type {SystemMonitor} from '../../src/services/systemMonitor/SystemMonitor';

export class FakeSystemMonitor implements SystemMonitor {
  locale: LocaleSettings = {uses24HourClock: true, firstWeekday: 1};
  private isForeground = true;
  private readonly listeners: (() => void)[] = [];

  isInForeground() {
    return this.isForeground;
  }

  subscribe(listener: () => void) {
    this.listeners.push(listener);
  }

  // Node follows the zone by itself.
  refreshTimeZone() {}

  getLocaleSettings() {
    return this.locale;
  }

  setForeground(isForeground: boolean) {
    this.isForeground = isForeground;
    this.listeners.forEach(listener => listener());
  }
}
