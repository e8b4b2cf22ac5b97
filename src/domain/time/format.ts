import dayjs from 'dayjs';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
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
  const totalSec = Math.max(0, Math.ceil(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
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
