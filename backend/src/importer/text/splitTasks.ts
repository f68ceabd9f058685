import type { CareerRecord } from '../../schemas/catalog.ts';
import type { Task } from '../onet/readOnetTables.ts';

/** One task for each of the two lists. */
export const MIN_TASK_COUNT = 2;

/** Supplemental tasks are used only to reach this count. */
const PADDED_TASK_COUNT = 4;
const MAX_TASK_COUNT = 9;

/** The more important half of the tasks become responsibilities, and the rest dailyTasks. */
export function splitTasks(tasks: Task[]): Pick<CareerRecord, 'responsibilities' | 'dailyTasks'> {
  const coreTasks = tasks.filter((task) => task.isCore).slice(0, MAX_TASK_COUNT);
  const supplementalTasks = tasks.filter((task) => !task.isCore);
  const texts = [...coreTasks, ...supplementalTasks]
    .slice(0, Math.max(coreTasks.length, PADDED_TASK_COUNT))
    // List items of bundled careers have no final period.
    .map((task) => task.text.replace(/\.$/, ''));
  const responsibilityCount = Math.ceil(texts.length / 2);
  return {
    responsibilities: texts.slice(0, responsibilityCount),
    dailyTasks: texts.slice(responsibilityCount),
  };
}
