// One change as the rules see it: its writes, who makes it, when, and what it depends on.
import { derivedId } from '../ids.js';
import { WriteBuffer } from './WriteBuffer.js';

export class ChangeContext extends WriteBuffer {
  /** `facts` are { changeId, actor, at, receivedAt, seenAt, saw, replaying }. */
  constructor(reader, facts) {
    super(reader);
    Object.assign(this, facts);
    this.idsMade = new Map();
    // Ids of records that must exist first, and of records whose present state it counts on.
    this.used = new Set();
    this.reliedOn = new Set();
    this.jobsToSettle = new Set();
    // Costly steps, (buffer) => …, that need run only once for a series of like changes.
    this.putOff = new Map();
    // What `stagesOf` found, by job: nearly every change asks three times.
    this.stagesByJob = new Map();
  }

  get(entity, id) {
    this.used.add(id);
    return super.get(entity, id);
  }

  keep(write) {
    if (write.entity === 'stage') {
      const { jobId, stage } = write.after ?? write.before;
      const known = this.stagesByJob.get(jobId);
      // A copy, since whoever asked earlier still holds the old one.
      const stages = known && write.after && Object.assign({ ...known }, { [stage]: write.after });
      this.stagesByJob.set(jobId, stages);
    }
    return super.keep(write);
  }

  // The same on phone and server, since it comes from the change's id.
  newId(purpose) {
    const count = (this.idsMade.get(purpose) ?? 0) + 1;
    this.idsMade.set(purpose, count);
    return derivedId(this.changeId, `${purpose}/${count}`);
  }

  // The fields that every create or edit sets, whatever the payload says.
  stamp(before) {
    const { actor, at, receivedAt } = this;
    const edit = { updatedBy: actor.id, updatedAt: at, version: (before?.version ?? 0) + 1 };
    return before ? edit : Object.assign(edit, { createdBy: actor.id, createdAt: at, receivedAt });
  }

  // `position` orders the history, because phones' clocks cannot.
  async log(jobId, action, { fromStatus, toStatus, ...detail } = {}) {
    this.add('historyEvent', {
      id: this.newId(`history/${jobId}`),
      jobId,
      position: await this.count('historyEvent', { jobId }),
      userId: this.actor.id,
      action,
      fromStatus,
      toStatus,
      at: this.at,
      detail,
    });
  }
}
