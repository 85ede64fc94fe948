// Search, and the status and stage filters. Each count is what choosing that filter would show.
import { StyleSheet } from 'react-native';
import {
  askToChoose,
  Button,
  Inline,
  Pills,
  SearchField,
  Type,
} from '../../components/kit/index.js';
import { LIMITS } from '../../domain/limits.js';
import { STAGES } from '../../domain/stages.js';
import { STATUSES } from '../../domain/status.js';
import { heatWords } from '../../locales/heat.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { stageNames, statusNames } from '../../locales/workflow.js';

export const NO_FILTERS = { search: '', status: '', stage: '', running: false };

const sum = (counts) => Object.values(counts).reduce((total, count) => total + count, 0);

export function JobFilters({ filters, counts: { total, byStatus, byStage, running }, onChange }) {
  const change = (part) => onChange({ ...filters, ...part });
  const statuses = STATUSES.filter((status) => byStatus[status] || status === filters.status).map(
    (value) => ({ value, label: statusNames[value], count: byStatus[value] ?? 0 }),
  );
  if (running > 0 || filters.running) {
    statuses.unshift({
      value: 'running',
      label: heatWords.runningFilter,
      icon: 'flame',
      count: running,
    });
  }

  async function chooseStage() {
    const stages = STAGES.map((value) => ({
      value,
      label: stageNames[value],
      detail: words.jobs(byStage[value] ?? 0),
    }));
    const stage = await askToChoose({
      title: words.stage,
      selected: filters.stage,
      options: [{ value: '', label: words.anyStage, detail: words.jobs(sum(byStage)) }, ...stages],
    });
    if (stage !== null) change({ stage });
  }

  return (
    <>
      <Inline>
        <SearchField
          label={words.search}
          value={filters.search}
          maxLength={LIMITS.shortText}
          onChangeText={(search) => change({ search })}
          style={styles.grow}
        />
        <Button
          compact
          icon="filter"
          title={words.stage}
          variant={filters.stage ? 'primary' : 'neutral'}
          onPress={chooseStage}
          style={styles.stage}
        />
      </Inline>
      <Pills
        label={words.status}
        options={[{ value: '', label: words.all, count: sum(byStatus) }, ...statuses]}
        value={filters.running ? 'running' : filters.status}
        onChange={(value) =>
          change(
            value === 'running' ? { status: '', running: true } : { status: value, running: false },
          )
        }
      />
      {filters.stage ? (
        <Inline style={styles.summary}>
          <Type variant="label" tone="muted" style={styles.grow}>
            {words.atStage(total, stageNames[filters.stage])}
          </Type>
          <Button
            compact
            variant="plain"
            title={words.clear}
            onPress={() => change({ stage: '' })}
          />
        </Inline>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  stage: { alignSelf: 'stretch' },
  summary: { marginVertical: -10, marginLeft: 4 },
});
