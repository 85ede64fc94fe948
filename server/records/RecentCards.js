// One site's lately written jobs with their stages and counts of entries, kept between commits:
// work comes in runs on a job, and reading these again would take a fifth of each save.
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

  /** Answers a map that holds { job, stages, counts } for each of `ids` that is a job. */
  async read(reader, ids) {
    const missing = ids.filter((id) => !this.#cards.has(id));
    if (missing.length === 0) return this.#cards;
    const jobs = await reader.find('job', { id: missing });
    const stages = await reader.find('stage', { jobId: missing });
    for (const job of jobs) this.#cards.set(job.id, { job, stages: [], counts: {} });
    for (const stage of stages) this.#cards.get(stage.jobId)?.stages.push(stage);
    return this.#cards;
  }

  /** Fills in `counts[entity]` on the cards of `ids`, which have been read. */
  async count(reader, entity, ids) {
    const cards = ids.flatMap((id) => this.#cards.get(id) ?? []);
    const uncounted = cards.filter(({ counts }) => !(entity in counts));
    const jobIds = uncounted.map(({ job }) => job.id);
    const found = await reader.countByJob(entity, jobIds);
    for (const { job, counts } of uncounted) counts[entity] = found.get(job.id) ?? 0;
  }

  #recount(entity, record, by) {
    const counts = this.#cards.get(record?.jobId)?.counts;
    if (counts && entity in counts) counts[entity] += by;
  }

  /** For a buffer that has been committed. */
  follow({ site, writes }) {
    for (const { entity, id, before, after } of writes) {
      this.#recount(entity, before, -1);
      this.#recount(entity, after, 1);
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
