import dayjs from 'dayjs';
import {formatCount} from '../text/formatCount';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "07:05" or "7:05 AM". */
export function formatClockTime(
  timeMs: number,
  uses24HourClock: boolean,
): string {
  return dayjs(timeMs).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}

/** "4:05" or "1:04:05". Rounds up, so that 0:00 appears only at the end. */
export function formatCountdown(durationSec: number): string {
  const {hours, minutes, seconds} = splitDuration(
    Math.max(0, Math.ceil(durationSec)),
  );
  const leadingParts =
    hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${leadingParts}:${padTwoDigits(seconds)}`;
}

function splitDuration(durationSec: number) {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  };
}

/** "30 s", "1 min 30 s" or "7 h 42 min", for a whole `durationSec`. */
export function formatDuration(durationSec: number): string {
  const {hours, minutes, seconds} = splitDuration(durationSec);
  const parts = [
    hours && `${hours} h`,
    minutes && `${minutes} min`,
    seconds && `${seconds} s`,
  ];
  return parts.filter(Boolean).join(' ') || '0 min';
}

/** `formatDuration` for screen readers: "7 hours 42 minutes". */
export function formatSpokenDuration(durationSec: number): string {
  const {hours, minutes, seconds} = splitDuration(durationSec);
  const parts = [
    hours && formatCount(hours, 'hour'),
    minutes && formatCount(minutes, 'minute'),
    seconds && formatCount(seconds, 'second'),
  ];
  return parts.filter(Boolean).join(' ') || '0 minutes';
}

/** "14 minutes left". Changes once a minute, so screen readers stay quiet. */
export function formatSpokenRemaining(remainingSec: number): string {
  const wholeMinutes = Math.max(0, Math.ceil(remainingSec / 60));
  return `${formatSpokenDuration(wholeMinutes * 60)} left`;
}

/** "82:05". For the focus ring, where hours would not fit. */
export function formatMinuteCountdown(durationSec: number): string {
  const totalSec = Math.ceil(durationSec);
  return `${Math.floor(totalSec / 60)}:${padTwoDigits(totalSec % 60)}`;
}
