import {SECOND_MS} from '../../src/domain/time/units';
import {getLocalDate} from '../../src/domain/time/wallClock';
import type {
  AlarmClockPermissions,
  AlarmClockPlan,
  AlarmClockStatus,
} from '../../src/native/alarmClockFormats';
import type {Spec} from '../../src/native/NativeAlarmClockAndroid';
import {createFakeEmitter} from './createFakeEmitter';

const getNowSec = () => Math.floor(Date.now() / SECOND_MS);

/** The Kotlin module's contract. It has no clock: a test calls `startRinging`. */
export class FakeAlarmClock implements Spec {
  permissions: AlarmClockPermissions = {
    canScheduleExactAlarms: true,
    canUseFullScreenIntent: true,
  };
  plan: AlarmClockPlan | null = null;
  statuses: AlarmClockStatus[] = [];
  readonly openedSettingsPages: string[] = [];
  readonly statusChanges = createFakeEmitter();
  readonly onAlarmStatusChange = this.statusChanges.addListener;

  startRinging(alarmId: string): void {
    this.updateStatus(alarmId, {
      lastOccurrenceDate: getLocalDate(Date.now()),
      ringingSinceSec: getNowSec(),
      snoozedUntilSec: null,
    });
  }

  async applyAlarmPlan(planJson: string) {
    const plan: AlarmClockPlan = JSON.parse(planJson);
    this.plan = plan;
    this.statuses = plan.alarms.map(
      ({id, armedAtSec}) =>
        this.statuses.find(
          status => status.id === id && status.armedAtSec === armedAtSec,
        ) ?? {
          id,
          armedAtSec,
          lastOccurrenceDate: null,
          ringingSinceSec: null,
          snoozedUntilSec: null,
        },
    );
  }

  async getAlarmStatuses() {
    return JSON.stringify(this.statuses);
  }

  async stopAlarm(alarmId: string) {
    this.updateStatus(alarmId, {ringingSinceSec: null});
  }

  async snoozeAlarm(alarmId: string) {
    const entry = this.plan?.alarms.find(({id}) => id === alarmId);
    this.updateStatus(alarmId, {
      ringingSinceSec: null,
      snoozedUntilSec: entry ? getNowSec() + entry.snoozeMin * 60 : null,
    });
  }

  async getPermissions() {
    return JSON.stringify(this.permissions);
  }

  async openPermissionSettings(permission: string) {
    this.openedSettingsPages.push(permission);
  }

  private updateStatus(alarmId: string, changes: Partial<AlarmClockStatus>) {
    this.statuses = this.statuses.map(status =>
      status.id === alarmId ? {...status, ...changes} : status,
    );
    this.statusChanges.emit();
  }
}
