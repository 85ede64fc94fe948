// Runs account changes one at a time, across server processes too.

/** Taking turns is what keeps "first supervisor", "last supervisor" and "five guesses" exact. */
export const inTurn = (db, work) =>
  db.transaction().execute(async (trx) => {
    await trx
      .updateTable('accountLock')
      .set((eb) => ({ turns: eb('turns', '+', 1) }))
      .execute();
    return work(trx);
  });
