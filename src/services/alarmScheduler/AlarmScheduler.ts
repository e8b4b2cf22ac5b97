import type {Alarm} from '../../domain/alarms/alarm';
import type {AlarmAccess, AlarmReport} from '../../domain/alarms/alarmReport';
import type {AlarmResponse} from '../../domain/alarms/alarmTransitions';
import type {SoundSource} from '../../domain/playback/soundSource';

export type AlarmSettingsPage = 'exactAlarm' | 'fullScreenIntent' | 'alarmKit';

export interface AlarmScheduler {
  getAccess(): Promise<AlarmAccess>;
  /** Shows AlarmKit's prompt, unless the user has answered it before. */
  requestAccess(): Promise<void>;
  openSettings(page: AlarmSettingsPage): Promise<void>;
  /** What the system has done, also while JavaScript was not running. */
  getReport(): Promise<AlarmReport>;
  /**
   * Makes the system ring the enabled `alarms` and no others. Idempotent. An
   * alarm whose sound is not prepared gets Morning bells.
   */
  applyAlarms(alarms: Alarm[]): Promise<void>;
  /** Passes a Stop or Snooze from the app on to the system. */
  sendResponse(response: AlarmResponse): Promise<void>;
  /** Keeps a file that the system can play for each of `sources`, and no others. */
  prepareSounds(sources: SoundSource[]): Promise<void>;
  /** Calls `listener` when the report or the prepared sounds may have changed. */
  subscribe(listener: () => void): void;
}
