// What the next weld line of a job most likely has in common with those before it, oldest first.
// `setup` holds the lists `machine`, `welder` and `consumable`. What is retired is not offered.

const inUse = (records) => records.filter(({ active }) => active).map(({ id }) => id);
const again = (records, id) => inUse(records).find((usable) => usable === id);
const likely = (records, id) =>
  inUse(records).length === 1 ? inUse(records)[0] : again(records, id);

/** Two people may weld one job at two machines, so each goes on from their own last run. */
export const lastRunOf = (user, lines) =>
  lines.findLast(({ createdBy }) => createdBy === user.id) ?? lines.at(-1);

export const lastRunAt = (machineId, lines) =>
  lines.findLast((line) => line.machineId === machineId) ?? {};

/** What the last run left on the machine. Once another wire is chosen, its coil is not known. */
export function leftOnMachine({ machineId, consumableId }, lines, setup) {
  const last = lastRunAt(machineId, lines);
  const isOtherWire = last.consumableId && consumableId !== last.consumableId;
  return {
    consumableId: again(setup.consumable, last.consumableId),
    fluxId: again(setup.consumable, last.fluxId),
    coilStartKg: (!isOtherWire && last.coilEndKg) || null,
    decimals: { coilStartKg: last.decimals?.coilEndKg },
  };
}

export function nextRun(user, lines, setup) {
  const own = lastRunOf(user, lines);
  const machineId = likely(setup.machine, own?.machineId);
  const { consumableId } = leftOnMachine({ machineId }, lines, setup);
  return {
    machineId,
    welderId: likely(setup.welder, own?.welderId),
    ...leftOnMachine({ machineId, consumableId }, lines, setup),
  };
}
