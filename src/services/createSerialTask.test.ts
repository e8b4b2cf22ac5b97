import {createSerialTask} from './createSerialTask';

test('an idle task starts synchronously', () => {
  const task = jest.fn(async () => {});

  createSerialTask(task)();

  expect(task).toHaveBeenCalledTimes(1);
});

test('requests made during a run share one further run', async () => {
  const task = jest.fn(async () => {});
  const requestRun = createSerialTask(task);

  await Promise.all([requestRun(), requestRun(), requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run rejects only its own requests', async () => {
  const requestRun = createSerialTask(
    jest.fn().mockRejectedValueOnce(new Error('first run')),
  );

  const results = await Promise.allSettled([requestRun(), requestRun()]);

  expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});
