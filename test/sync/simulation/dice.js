// Seeded chance, so that a failing run can be repeated.
import { createHash } from 'node:crypto';
import { v7 } from 'uuid';

export function createDice(seed) {
  let throws = 0;
  const bytes = () => createHash('md5').update(`${seed}/${throws++}`).digest();
  const below = (limit) => bytes().readUInt32BE() % limit;
  return {
    below,
    chance: (percent) => below(100) < percent,
    pick: (list) => list[below(list.length || 1)],
    id: (msecs = throws) => v7({ msecs, random: bytes() }),
    // `table` is a list of [weight, value].
    weighted(table) {
      let left = below(table.reduce((sum, [weight]) => sum + weight, 0));
      return table.find(([weight]) => (left -= weight) < 0)[1];
    },
  };
}
