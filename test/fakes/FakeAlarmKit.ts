import {getFirstOccurrence} from '../../src/domain/alarms/occurrence';
import {SECOND_MS} from '../../src/domain/time/units';
import type {
  AlarmKitAuthorization,
  AlarmKitPlan,
  AlarmKitRequest,
  AlarmKitResponse,
  AlarmKitStatus,
} from '../../src/native/alarmKitFormats';
import type {Spec} from '../../src/native/NativeAlarmKitIOS';
import {createFakeEmitter} from './createFakeEmitter';

interface SystemAlarm {
  request: AlarmKitRequest;
  /** The request alerts from this time until it is stopped. */
  timeMs: number;
}

function getAlertTimeMs(request: AlarmKitRequest): number {
  return request.fixedAtSec === null
    ? getFirstOccurrence(request, Date.now()).timeMs
    : request.fixedAtSec * SECOND_MS;
}

const isAlerting = ({timeMs}: SystemAlarm) => timeMs <= Date.now();
const isOverdue = (request: AlarmKitRequest) =>
  getAlertTimeMs(request) <= Date.now();
const isSameRequest = (first: AlarmKitRequest, second: AlarmKitRequest) =>
  JSON.stringify(first) === JSON.stringify(second);

/** The Swift module's contract. It is `unavailable` by default, as before iOS 26. */
export class FakeAlarmKit implements Spec {
  authorization: AlarmKitAuthorization = 'unavailable';
  /** The user's answer to the authorization prompt. */
  promptAnswer: AlarmKitAuthorization = 'authorized';
  /** If set, `applyAlarmPlan` rejects with it. */
  planError: Error | null = null;
  /** How late the first alert of each new request begins. */
  alertDelayMs = 0;
  readonly statusChanges = createFakeEmitter();
  readonly onAlarmStatusChange = this.statusChanges.addListener;

  private alarms: SystemAlarm[] = [];
  private readonly responses = new Map<string, AlarmKitResponse>();

  /** Soonest first. */
  getScheduled(): SystemAlarm[] {
    return this.alarms
      .filter(alarm => !isAlerting(alarm))
      .sort((first, second) => first.timeMs - second.timeMs);
  }

  getAlerting(): AlarmKitRequest[] {
    return this.alarms.filter(isAlerting).map(({request}) => request);
  }

  /** The user taps a button of the first alert. */
  async respond(action: AlarmKitResponse['action']): Promise<void> {
    const alarmId = this.getAlerting()[0]?.alarmId;
    if (!alarmId) {
      throw new Error('respond requires an alerting alarm');
    }
    const atSec = Math.floor(Date.now() / SECOND_MS);
    this.responses.set(alarmId, {alarmId, action, atSec});
    if (action === 'stop') {
      await this.stopAlert(alarmId);
    }
    this.statusChanges.emit();
  }

  async getAuthorization() {
    return this.authorization;
  }

  async requestAuthorization() {
    this.authorization = this.promptAnswer;
    return this.authorization;
  }

  async applyAlarmPlan(planJson: string) {
    if (this.planError) {
      throw this.planError;
    }
    const {requests}: AlarmKitPlan = JSON.parse(planJson);
    const missingAlarms = requests
      .filter(request => !isOverdue(request))
      .filter(request =>
        this.alarms.every(alarm => !isSameRequest(alarm.request, request)),
      )
      .map(request => ({
        request,
        timeMs: getAlertTimeMs(request) + this.alertDelayMs,
      }));
    const isPlanned = ({request: heldRequest}: SystemAlarm) =>
      requests.some(request =>
        isOverdue(request)
          ? request.id === heldRequest.id
          : isSameRequest(request, heldRequest),
      );
    this.alarms = [...this.alarms, ...missingAlarms].filter(
      alarm => isAlerting(alarm) || isPlanned(alarm),
    );
  }

  async getAlarmStatus() {
    const status: AlarmKitStatus = {
      alertingAlarmIds: this.getAlerting().map(({alarmId}) => alarmId),
      responses: [...this.responses.values()],
    };
    return JSON.stringify(status);
  }

  async stopAlert(alarmId: string) {
    this.alarms = this.alarms.flatMap(alarm => {
      const {request} = alarm;
      if (!isAlerting(alarm) || request.alarmId !== alarmId) {
        return alarm;
      }
      const repeats =
        request.fixedAtSec === null && request.repeatDays.length > 0;
      return repeats ? {request, timeMs: getAlertTimeMs(request)} : [];
    });
  }
}
