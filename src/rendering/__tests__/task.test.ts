import { createFakeClock } from '../../../test/fakes/fakeClock';
import { RenderCancelledError } from '../errors';
import { runTask, type Task } from '../task';

describe('runTask', () => {
  it('lets other callbacks run during a long task', async () => {
    const clock = createFakeClock();
    const events: string[] = [];
    function* createTask(): Task<void> {
      clock.advance(50);
      yield;
      events.push('task');
    }
    setTimeout(() => events.push('callback'), 0);

    await runTask(createTask(), clock);

    expect(events).toEqual(['callback', 'task']);
  });

  it('runs the finally blocks of a cancelled task', async () => {
    const controller = new AbortController();
    const cleanUp = jest.fn();
    function* createTask(): Task<void> {
      try {
        controller.abort();
        yield;
      } finally {
        cleanUp();
      }
    }

    const result = runTask(createTask(), createFakeClock(), controller.signal);

    await expect(result).rejects.toThrow(RenderCancelledError);
    expect(cleanUp).toHaveBeenCalled();
  });
});
