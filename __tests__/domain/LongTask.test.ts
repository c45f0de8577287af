import { LongTask } from '@/domain/LongTask';

afterEach(() => jest.restoreAllMocks());

it('maps a subtask’s progress into its range', async () => {
  const onProgress = jest.fn();
  await new LongTask({ onProgress })
    .createSubtask(0.5, 1)
    .createSubtask(0, 0.5)
    .processItems([1], () => {});
  expect(onProgress).toHaveBeenLastCalledWith(0.75);
});

it('processes no further item once aborted', async () => {
  const controller = new AbortController();
  const processItem = jest.fn(() => controller.abort());
  await expect(
    new LongTask({ signal: controller.signal }).processItems([1, 2], processItem),
  ).rejects.toThrow('aborted');
  expect(processItem).toHaveBeenCalledTimes(1);
});

it('lets timers run once consecutive subtasks have used a time slice', async () => {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => time);
  const task = new LongTask();
  const events = [];
  setTimeout(() => events.push('timer'), 0);
  for (const item of ['first', 'second', 'third']) {
    await task.createSubtask(0, 1).processItems([item], () => {
      events.push(item);
      time += 6;
    });
  }
  expect(events).toEqual(['first', 'second', 'timer', 'third']);
});
