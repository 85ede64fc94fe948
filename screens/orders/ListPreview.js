// What a pasted list would do: rows left out, cards that differ, and new jobs.
import { useState } from 'react';
import { Button, Group, Notice, Row, SectionTitle, ToggleRow } from '../../components/kit/index.js';
import { showValue } from '../../components/form/showValue.js';
import { job as jobCard } from '../../domain/entities/job.js';
import { jobsWords } from '../../locales/jobs.js';
import { listWords as words } from '../../locales/orders.js';
import { showDay } from '../../utils/dates.js';

const FIRST = 5;
const MORE = 50;

// A list may have thousands of rows, and the screen draws all that it is given.
function Some({ rows, children }) {
  const [shown, setShown] = useState(FIRST);
  const more = Math.min(MORE, rows.length - shown);
  if (rows.length === 0) return null;
  return (
    <>
      {children(rows.slice(0, shown))}
      {more > 0 && (
        <Button
          variant="plain"
          title={words.showMore(more)}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  );
}

function detailsOf({ values }, wpsCodes) {
  const { partDescription, material, customer, customerRef, serialNumber, drawing } = values;
  return [
    ...[partDescription, material, customer, customerRef],
    serialNumber && jobsWords.serial(serialNumber),
    drawing && jobsWords.drawing(drawing),
    wpsCodes[values.wpsId],
  ]
    .filter(Boolean)
    .join(' · ');
}

function changesOf({ card, values, differs }, wpsCodes) {
  const lineOf = (name) => {
    const field = jobCard.fields[name];
    const sides = [card, values].map((side) => showValue(field, name, side, wpsCodes));
    return words.change(field.label, ...sides);
  };
  return differs.map(lineOf).join('\n');
}

/** `list` comes from compareList. */
export function ListPreview({ list, updating, onUpdating }) {
  const { fresh, same, differing, problems, wpsCodes } = list;
  return (
    <>
      {problems.length > 0 && <SectionTitle>{words.problems(problems.length)}</SectionTitle>}
      <Some rows={problems}>
        {(rows) =>
          rows.map(({ line, text, problem }) => (
            <Notice key={line} tone="danger" title={words.row(line, text)} message={problem} />
          ))
        }
      </Some>
      {same.length > 0 && <Notice tone="success" message={words.same(same.length)} />}
      <Some rows={differing}>
        {(rows) => (
          <Group title={words.differing(differing.length)}>
            <ToggleRow
              title={words.update(differing.length)}
              detail={words.updateHelp}
              value={updating}
              onChange={onUpdating}
            />
            {rows.map((row) => (
              <Row key={row.line} title={row.card.jobNumber} detail={changesOf(row, wpsCodes)} />
            ))}
          </Group>
        )}
      </Some>
      <Some rows={fresh}>
        {(rows) => (
          <Group title={words.fresh(fresh.length)}>
            {rows.map((row) => (
              <Row
                key={row.line}
                title={row.values.jobNumber}
                detail={detailsOf(row, wpsCodes)}
                value={row.values.dueDate ? showDay(row.values.dueDate) : undefined}
              />
            ))}
          </Group>
        )}
      </Some>
    </>
  );
}
