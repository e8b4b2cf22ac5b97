import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  alarmSchema,
  alarmSettingsSchema,
  DEFAULT_ALARM_SOUND_ID,
  type Alarm,
  type AlarmSettings,
} from '../../domain/alarms/alarm';
import {
  applyReport,
  type AlarmAccess,
  type AlarmReport,
} from '../../domain/alarms/alarmReport';
import {
  applyResponse,
  armAlarm,
  disableAlarm,
  type AlarmResponse,
} from '../../domain/alarms/alarmTransitions';
import {toEpochSec} from '../../domain/time/units';
import type {AlarmSettingsPage} from '../../services/alarmScheduler/AlarmScheduler';
import {downloadsRemoved} from './downloadsSlice';

export const storedAlarmsSchema = v.object({
  alarms: v.array(alarmSchema),
  isWidgetHintDismissed: v.boolean(),
});

interface AlarmsState extends v.InferOutput<typeof storedAlarmsSchema> {
  /** Null until the first report, before which stored statuses may be outdated. */
  access: AlarmAccess | null;
  /** Alarms whose AlarmKit alert is sounding. */
  alertingAlarmIds: string[];
  hasSchedulingFailed: boolean;
}

const initialState: AlarmsState = {
  alarms: [],
  isWidgetHintDismissed: false,
  access: null,
  alertingAlarmIds: [],
  hasSchedulingFailed: false,
};

interface SavedAlarm {
  id: string;
  settings: AlarmSettings;
  enabled: boolean;
}

interface ReceivedReport {
  access: AlarmAccess;
  report: AlarmReport;
  isInForeground: boolean;
}

type WithTime<Payload> = PayloadAction<Payload & {atSec: number}>;

function addTime<Payload>(payload: Payload) {
  return {payload: {...payload, atSec: toEpochSec(Date.now())}};
}

/** Assigns in place, so that an unchanged alarm keeps its reference. */
function updateAlarm(
  state: AlarmsState,
  alarmId: string,
  transition: (alarm: Alarm) => Alarm,
) {
  const alarm = state.alarms.find(({id}) => id === alarmId);
  if (alarm) {
    Object.assign(alarm, transition(alarm));
  }
}

export const alarmSettingsPageRequested = createAction<AlarmSettingsPage>(
  'alarms/alarmSettingsPageRequested',
);
/** The payload is a sound id, or null to end the preview. */
export const alarmSoundPreviewed = createAction<string | null>(
  'alarms/alarmSoundPreviewed',
);

const alarmsSlice = createSlice({
  name: 'alarms',
  initialState,
  reducers: {
    /** Creates, edits or switches on an alarm. Dispatch it through `saveAlarm`. */
    alarmSaved: {
      prepare: (alarm: SavedAlarm) => addTime(alarm),
      reducer(state, {payload}: WithTime<SavedAlarm>) {
        const {id, settings, enabled, atSec} = payload;
        if (!v.is(alarmSettingsSchema, settings)) {
          return;
        }
        const previous = state.alarms.find(other => other.id === id);
        const armed = armAlarm(id, settings, atSec, previous?.armedAtSec);
        const alarm = enabled ? armed : disableAlarm(armed);
        if (previous) {
          Object.assign(previous, alarm);
        } else {
          state.alarms.push(alarm);
        }
      },
    },
    alarmSwitchedOff(state, {payload: alarmId}: PayloadAction<string>) {
      updateAlarm(state, alarmId, disableAlarm);
    },
    alarmDeleted(state, {payload: alarmId}: PayloadAction<string>) {
      state.alarms = state.alarms.filter(({id}) => id !== alarmId);
    },
    /** Restores the alarm switched off. A listener switches it on again. */
    alarmDeletionUndone(state, {payload: alarm}: PayloadAction<Alarm>) {
      if (!state.alarms.some(({id}) => id === alarm.id)) {
        state.alarms.push(disableAlarm(alarm));
      }
    },
    /** Stop or Snooze, on the ringing screen or on a notification. */
    alarmAnswered: {
      prepare: (alarmId: string, action: 'stop' | 'snooze') =>
        addTime({alarmId, action}),
      reducer(state, {payload}: PayloadAction<AlarmResponse>) {
        updateAlarm(state, payload.alarmId, alarm =>
          applyResponse(alarm, payload),
        );
      },
    },
    alarmReportReceived: {
      prepare: (received: ReceivedReport) => addTime(received),
      reducer(state, {payload}: WithTime<ReceivedReport>) {
        const {access, report, isInForeground, atSec} = payload;
        const alarms = applyReport(state.alarms, report, atSec, isInForeground);
        state.alarms.forEach((alarm, index) =>
          Object.assign(alarm, alarms[index]),
        );
        state.access = Object.assign(state.access ?? {}, access);
        const ids = report.type === 'alerts' ? report.alertingAlarmIds : [];
        if (ids.join() !== state.alertingAlarmIds.join()) {
          state.alertingAlarmIds = ids;
        }
      },
    },
    alarmsScheduled(state) {
      state.hasSchedulingFailed = false;
    },
    alarmSchedulingFailed(state) {
      state.hasSchedulingFailed = true;
    },
    alarmSchedulingRetried() {},
    widgetHintDismissed(state) {
      state.isWidgetHintDismissed = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(downloadsRemoved, (state, {payload: soundIds}) => {
      for (const alarm of state.alarms) {
        if (soundIds.includes(alarm.soundId)) {
          alarm.soundId = DEFAULT_ALARM_SOUND_ID;
        }
      }
    }),
});

export const {
  alarmSaved,
  alarmSwitchedOff,
  alarmDeleted,
  alarmDeletionUndone,
  alarmAnswered,
  alarmReportReceived,
  alarmsScheduled,
  alarmSchedulingFailed,
  alarmSchedulingRetried,
  widgetHintDismissed,
} = alarmsSlice.actions;
export default alarmsSlice.reducer;
