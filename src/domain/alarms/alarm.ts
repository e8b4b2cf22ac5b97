import * as v from 'valibot';
import {getSound, soundIdSchema} from '../library/catalog';
import {createIntegerSchema} from '../numberRange';
import {ALARM_TONE_SOURCE, ALARM_TONE_TITLE} from '../playback/soundSource';
import {getLengthError} from '../text/userText';

export const MAX_LABEL_LENGTH = 30;
export const FADE_IN_RANGE_SEC = {min: 30, max: 600};
export const SNOOZE_OPTIONS_MIN = [5, 10] as const;
export const DEFAULT_ALARM_SOUND_ID = ALARM_TONE_SOURCE.soundId;
/** Ringing ends this long after the fade-in. */
export const RING_TIMEOUT_SEC = 600;

const dateSchema = v.pipe(v.string(), v.isoDate());
const epochSecSchema = v.pipe(v.number(), v.integer());

/** What the user chooses in the editor. */
export const alarmSettingsSchema = v.object({
  hour: createIntegerSchema({min: 0, max: 23}),
  minute: createIntegerSchema({min: 0, max: 59}),
  /** 0 is Sunday. Empty for a one-time alarm. */
  repeatDays: v.pipe(
    v.array(createIntegerSchema({min: 0, max: 6})),
    v.check(days => new Set(days).size === days.length),
  ),
  label: v.pipe(
    v.string(),
    v.check(label => getLabelError(label) === null),
  ),
  soundId: v.union([v.literal(DEFAULT_ALARM_SOUND_ID), soundIdSchema]),
  fadeInSec: createIntegerSchema(FADE_IN_RANGE_SEC),
  snoozeMin: v.picklist(SNOOZE_OPTIONS_MIN),
});
export type AlarmSettings = v.InferOutput<typeof alarmSettingsSchema>;

export const alarmSchema = v.object({
  ...alarmSettingsSchema.entries,
  id: v.string(),
  enabled: v.boolean(),
  /** When it was last saved or switched on. Earlier occurrences never ring. */
  armedAtSec: epochSecSchema,
  /** The local date of a one-time alarm, otherwise null. */
  dueDate: v.nullable(dateSchema),
  /** No occurrence on or before this local date rings again. */
  lastOccurrenceDate: v.nullable(dateSchema),
  ringingSinceSec: v.nullable(epochSecSchema),
  snoozedUntilSec: v.nullable(epochSecSchema),
});
export type Alarm = v.InferOutput<typeof alarmSchema>;
export type RingingAlarm = Alarm & {ringingSinceSec: number};

export const DEFAULT_ALARM_SETTINGS: AlarmSettings = {
  hour: 7,
  minute: 0,
  repeatDays: [],
  label: '',
  soundId: DEFAULT_ALARM_SOUND_ID,
  fadeInSec: 120,
  snoozeMin: 5,
};

/** `label` must be normalized with `normalizeUserText`. */
export function getLabelError(label: string): string | null {
  return getLengthError(label, MAX_LABEL_LENGTH);
}

export function getAlarmSettings(alarm: AlarmSettings): AlarmSettings {
  const {hour, minute, repeatDays, label, soundId, fadeInSec, snoozeMin} =
    alarm;
  return {hour, minute, repeatDays, label, soundId, fadeInSec, snoozeMin};
}

export function isOneTime({
  repeatDays,
}: Pick<AlarmSettings, 'repeatDays'>): boolean {
  return repeatDays.length === 0;
}

export function isRinging(alarm: Alarm): alarm is RingingAlarm {
  return alarm.ringingSinceSec !== null;
}

export function getAlarmTitle({label}: Pick<Alarm, 'label'>): string {
  return label || 'Alarm';
}

export function getAlarmSoundTitle(soundId: string): string {
  return soundId === DEFAULT_ALARM_SOUND_ID
    ? ALARM_TONE_TITLE
    : getSound(soundId).title;
}

export function compareAlarmTimes(first: Alarm, second: Alarm): number {
  return first.hour - second.hour || first.minute - second.minute;
}
