/** `unavailable` before iOS 26. */
export type AlarmKitAuthorization =
  'unavailable' | 'notDetermined' | 'denied' | 'authorized';

export interface AlarmKitRequest {
  /** Any unique string. Swift maps it to AlarmKit's UUID. */
  id: string;
  alarmId: string;
  title: string;
  /** A WAV file in Library/Sounds or in the main bundle. */
  soundFileName: string;
  /** If set, it rings once at these epoch seconds, whatever the fields below. */
  fixedAtSec: number | null;
  hour: number;
  minute: number;
  /** 0 is Sunday. Empty rings once, at the next `hour`:`minute`. */
  repeatDays: number[];
}

export interface AlarmKitPlan {
  version: 1;
  requests: AlarmKitRequest[];
  stopLabel: string;
  openLabel: string;
}

/** A button of the system's alert, recorded even without JavaScript running. */
export interface AlarmKitResponse {
  alarmId: string;
  action: 'stop' | 'open';
  atSec: number;
}

export interface AlarmKitStatus {
  alertingAlarmIds: string[];
  /** The latest response per alarm. `stopAlert` records none. */
  responses: AlarmKitResponse[];
}
