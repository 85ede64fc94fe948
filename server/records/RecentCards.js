// One site's lately written jobs with their stages, kept between commits: work comes in runs on a
// job, and reading these ten rows again took a sixth of each save.
import { writeCursor } from '../../domain/cursor.js';

const CARDS_KEPT = 1000;

export class RecentCards {
  #cards = new Map();
  #cursor = null;

  /** `site` is the locked row. Every write moves it on, so another process's cannot go unnoticed. */
  startFrom(site) {
    if (this.#cursor !== writeCursor(site)) this.#cards.clear();
    this.#cursor = writeCursor(site);
    for (const id of this.#cards.keys()) {
      if (this.#cards.size <= CARDS_KEPT) break;
      this.#cards.delete(id);
    }
  }

  /** Answers a map that holds { job, stages } for each of `ids` that is a job. */
  async read(books, ids) {
    const missing = ids.filter((id) => !this.#cards.has(id));
    if (missing.length === 0) return this.#cards;
    const jobs = await books.find('job', { id: missing });
    const stages = await books.find('stage', { jobId: missing });
    for (const job of jobs) this.#cards.set(job.id, { job, stages: [] });
    for (const stage of stages) this.#cards.get(stage.jobId)?.stages.push(stage);
    return this.#cards;
  }

  /** For a ledger that has been committed. */
  follow({ site, writes }) {
    for (const { entity, id, before, after } of writes) {
      if (entity !== 'job' && entity !== 'stage') continue;
      const jobId = entity === 'job' ? id : (after ?? before)?.jobId;
      const card = this.#cards.get(jobId);
      if (!card || !before || !after) this.#cards.delete(jobId);
      else if (entity === 'job') card.job = after;
      else card.stages = card.stages.map((stage) => (stage.id === id ? after : stage));
    }
    this.#cursor = writeCursor(site);
  }
}
