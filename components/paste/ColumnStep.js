// The pasted table, with what each column was taken for above it. A tap changes that.
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/measures.js';
import { nameOf } from '../../domain/paste/columns.js';
import { filled, TITLE_ROWS } from '../../domain/paste/table.js';
import { pasteWords as words } from '../../locales/paste.js';
import {
  askToChoose,
  Button,
  Card,
  FieldMessage,
  Icon,
  Inline,
  Notice,
  openSheet,
  Row,
  SectionTitle,
  Segments,
  Tap,
  Type,
  usePalette,
} from '../kit/index.js';

const ROWS_SHOWN = 3;
const LONGEST_CELL = 40;
// An empty line would collapse, and put the columns out of step.
const shown = (cell) => cell?.replace(/\s+/g, ' ').slice(0, LONGEST_CELL) || '\u00a0';

function Choices({ column, roles, close }) {
  const units = roles[column.role]?.units;
  const options = [...Object.entries(roles), [null, { label: words.unused }]];
  return (
    <>
      {units ? (
        <Segments
          label={words.unit}
          options={units}
          value={column.unit}
          onChange={(unit) => close({ unit })}
        />
      ) : null}
      <Inline wrap>
        {options.map(([role, { label }]) => (
          <Button
            key={label}
            compact
            title={label}
            variant={role === column.role ? 'primary' : 'neutral'}
            aria-selected={role === column.role}
            onPress={() => close({ role })}
          />
        ))}
      </Inline>
    </>
  );
}

function Column({ column, roles, rows, onPress }) {
  const palette = usePalette();
  const role = roles[column.role];
  const unit = role?.units?.find(({ value }) => value === column.unit)?.label;
  const label = role?.label ?? words.unused;
  const use = filled([label, unit]).join(' · ');
  const tone = role ? 'primary' : 'neutral';
  return (
    <Tap label={`${nameOf(column)}: ${use}`} onPress={onPress} style={styles.column}>
      <View style={[styles.use, { backgroundColor: palette[tone].tint }]}>
        <Type variant="caption" tone={tone} numberOfLines={1}>
          {label}
        </Type>
        <Inline spread>
          <Type variant="note" tone={tone} numberOfLines={1}>
            {shown(unit)}
          </Type>
          <Icon name="chevron-down" size={14} tone={tone} />
        </Inline>
      </View>
      {[column.heading, ...rows.map(({ cells }) => cells[column.at])].map((cell, row) => (
        <Type
          key={row}
          figures
          numberOfLines={1}
          variant={row ? 'note' : 'caption'}
          tone={role ? undefined : 'muted'}
          style={styles.cell}
        >
          {shown(cell)}
        </Type>
      ))}
    </Tap>
  );
}

/**
 * `step` comes from useColumnStep, and `roles` gives each role's `label` and any `units`. `asUsed`
 * may restate a column's role and unit, and `alsoOnRole(at)` gives choices that go with a new role.
 */
export function ColumnStep({ step, roles, asUsed = (column) => column, alsoOnRole }) {
  const { layout, choices, choose } = step;
  const borderColor = usePalette().border;
  if (!layout?.body.length) return null;
  const { body, rows, headerLine } = layout;
  const columns = layout.columns
    .filter(({ at, heading }) => heading || body.some(({ cells }) => cells[at]))
    .map(asUsed);
  const unused = columns.filter(({ role }) => !role).map(nameOf);

  async function change(column) {
    const { at } = column;
    const chosen = await openSheet({
      title: words.whatIs(shown(nameOf(column))),
      render: (close) => <Choices {...{ column, roles, close }} />,
    });
    if (chosen?.unit) choose({ units: { ...choices.units, [at]: chosen.unit } });
    else if (chosen) {
      const [units, lastUnits] = [choices.units, choices.lastUnits].map((each) => ({
        ...each,
        [at]: undefined,
      }));
      choose({
        columns: { ...choices.columns, [at]: chosen.role },
        units,
        lastUnits,
        ...alsoOnRole?.(at),
      });
    }
  }

  async function changeHeader() {
    const last = Math.min(
      TITLE_ROWS,
      rows.findIndex(({ line }) => line === body[0].line) + ROWS_SHOWN,
    );
    const options = rows.slice(0, last).map(({ line, cells }) => ({
      value: line,
      label: words.row(line),
      detail: filled(cells)
        .join(' · ')
        .slice(0, 2 * LONGEST_CELL),
    }));
    const line = await askToChoose({
      title: words.whichHeadings,
      options: [{ value: 0, label: words.noHeadings }, ...options],
      selected: headerLine,
    });
    if (line !== null) choose({ headerLine: line });
  }

  return (
    <>
      <SectionTitle>{words.columns}</SectionTitle>
      {step.asLastTime && (
        <Notice
          icon="time-outline"
          message={words.asLastTime}
          action={{ title: words.forget, onPress: step.forget }}
        />
      )}
      <Card style={styles.card}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.table}
        >
          {columns.map((column) => (
            <Column
              key={column.at}
              {...{ column, roles }}
              rows={body.slice(0, ROWS_SHOWN)}
              onPress={() => change(column)}
            />
          ))}
        </ScrollView>
        <View style={[styles.foot, { borderColor }]}>
          <Row
            title={words.headings}
            value={headerLine ? words.row(headerLine) : words.none}
            onPress={changeHeader}
          />
        </View>
      </Card>
      <FieldMessage hint={unused.length > 0 && words.unusedColumns(unused)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  table: { gap: 6, padding: 12 },
  column: { gap: 4, maxWidth: 220 },
  use: { paddingVertical: 6, paddingHorizontal: 8, marginBottom: 2, borderRadius: RADIUS.badge },
  cell: { paddingHorizontal: 8 },
  foot: { paddingHorizontal: 16, borderTopWidth: StyleSheet.hairlineWidth },
});
