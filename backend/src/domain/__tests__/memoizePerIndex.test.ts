import { describe, expect, it, vi } from 'vitest';
import { memoizePerIndex } from '../memoizePerIndex.ts';

const INDEX = { version: 1 };

describe('memoizePerIndex', () => {
  it('computes a key once, even when its result is undefined', () => {
    const computeResult = vi.fn();
    const getResult = memoizePerIndex(2, computeResult);

    for (const key of ['nurse', 'nurse']) getResult(INDEX, key);

    expect(computeResult).toHaveBeenCalledTimes(1);
  });

  it('does not return the result of another index', () => {
    const getResult = memoizePerIndex(2, ({ version }, key) => `${key} ${version}`);
    getResult(INDEX, 'nurse');

    expect(getResult({ version: 2 }, 'nurse')).toBe('nurse 2');
  });

  it('evicts the least recently used key past maxCount', () => {
    const computedKeys = [];
    const getResult = memoizePerIndex(2, (_index, key) => computedKeys.push(key));

    for (const key of ['nurse', 'cook', 'nurse', 'pilot', 'nurse', 'cook']) getResult(INDEX, key);

    expect(computedKeys).toEqual(['nurse', 'cook', 'pilot', 'cook']);
  });
});
