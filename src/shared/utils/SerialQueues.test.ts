import { SerialQueues } from './SerialQueues';

test('a task starts after the previous task of its key has finished', async () => {
  const queues = new SerialQueues();
  const finished: string[] = [];
  const finishLater = async () => {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    finished.push('first');
  };

  await Promise.all([
    queues.enqueueTask('a', finishLater),
    queues.enqueueTask('a', () => finished.push('second')),
    queues.enqueueTask('b', () => finished.push('other key')),
  ]);

  expect(finished).toEqual(['other key', 'first', 'second']);
});

test('a failed task does not stop the next', async () => {
  const queues = new SerialQueues();

  const failedTask = queues.enqueueTask('a', () =>
    Promise.reject(new Error('refused')),
  );
  const nextTask = queues.enqueueTask('a', () => 'sent');

  await expect(failedTask).rejects.toThrow('refused');
  await expect(nextTask).resolves.toBe('sent');
});
