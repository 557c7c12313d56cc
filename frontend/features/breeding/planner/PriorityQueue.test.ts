import fc from 'fast-check';

import { PriorityQueue } from './PriorityQueue';

it('pops entries in ascending order of priority', () => {
  const property = fc.property(fc.array(fc.integer(), { size: 'medium' }), (priorities) => {
    const queue = new PriorityQueue();
    priorities.forEach((priority) => queue.push({ priority }));

    const poppedPriorities = priorities.map(() => queue.pop()?.priority);

    expect(poppedPriorities).toEqual([...priorities].sort((first, second) => first - second));
  });

  fc.assert(property, { seed: 1 });
});

it('pops undefined when it is empty', () => {
  expect(new PriorityQueue().pop()).toBeUndefined();
});
