import dayjs from 'dayjs';
import type {Spec} from '../../native/NativeLockScreenWidget';
import type {AlarmTimeline} from '../../native/widgetFormats';
import type {LockScreenWidget} from './LockScreenWidget';

export function createLockScreenWidget(
  nativeWidget: Pick<Spec, 'setAlarmTimeline'>,
): LockScreenWidget {
  let writtenJson: string | null = null;

  return {
    async setNextAlarm({entries, isTruncated}) {
      const timeline: AlarmTimeline = {
        version: 1,
        occurrences: entries.map(({date, ...timeAndLabel}) => {
          const day = dayjs(date);
          return {
            year: day.year(),
            month: day.month() + 1,
            day: day.date(),
            ...timeAndLabel,
          };
        }),
        isTruncated,
        emptyText: 'No alarm set',
        expiredText: 'Open to see your next alarm',
      };
      const json = JSON.stringify(timeline);
      // iOS rations widget reloads.
      if (json !== writtenJson) {
        await nativeWidget.setAlarmTimeline(json);
        writtenJson = json;
      }
    },
  };
}
