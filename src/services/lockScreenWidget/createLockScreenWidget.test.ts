import {createLockScreenWidget} from './createLockScreenWidget';

const TIMELINE = {
  entries: [{date: '2027-01-12', hour: 6, minute: 30, label: 'Run'}],
  isTruncated: false,
};

function setUp() {
  const setAlarmTimeline = jest.fn(async (_json: string) => {});
  return {setAlarmTimeline, widget: createLockScreenWidget({setAlarmTimeline})};
}

test('an entry becomes a wall-clock occurrence whose months start at 1', async () => {
  const {setAlarmTimeline, widget} = setUp();
  await widget.setNextAlarm(TIMELINE);
  expect(JSON.parse(setAlarmTimeline.mock.lastCall![0]).occurrences).toEqual([
    {year: 2027, month: 1, day: 12, hour: 6, minute: 30, label: 'Run'},
  ]);
});

test('an unchanged timeline does not reload the widget', async () => {
  const {setAlarmTimeline, widget} = setUp();
  await widget.setNextAlarm(TIMELINE);
  await widget.setNextAlarm(TIMELINE);
  expect(setAlarmTimeline).toHaveBeenCalledTimes(1);
});

test('a failed write is repeated', async () => {
  const {setAlarmTimeline, widget} = setUp();
  setAlarmTimeline.mockRejectedValueOnce(new Error('I/O'));
  await expect(widget.setNextAlarm(TIMELINE)).rejects.toThrow('I/O');
  await widget.setNextAlarm(TIMELINE);
  expect(setAlarmTimeline).toHaveBeenCalledTimes(2);
});
