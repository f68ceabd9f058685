import { describe, expect, it } from 'vitest';
import { splitTasks } from '../splitTasks.ts';

function buildTasks(type, count) {
  return Array.from({ length: count }, (_, index) => ({
    text: `${type} ${index + 1}.`,
    isCore: type === 'Core',
  }));
}

describe('splitTasks', () => {
  it('divides the first nine core tasks between the lists', () => {
    expect(splitTasks([...buildTasks('Supplemental', 2), ...buildTasks('Core', 12)])).toEqual({
      responsibilities: ['Core 1', 'Core 2', 'Core 3', 'Core 4', 'Core 5'],
      dailyTasks: ['Core 6', 'Core 7', 'Core 8', 'Core 9'],
    });
  });

  it('adds supplemental tasks only to reach four', () => {
    expect(splitTasks([...buildTasks('Core', 3), ...buildTasks('Supplemental', 6)])).toEqual({
      responsibilities: ['Core 1', 'Core 2'],
      dailyTasks: ['Core 3', 'Supplemental 1'],
    });
  });
});
