// Jobs as a table that sorts by any column. `cursor` is the id of the row that the arrow keys are on.
import { memo, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { dequal } from 'dequal/lite';
import { Icon, Tap, Type, usePalette } from '../../components/kit/index.js';
import { CARD_SHADOW, RADIUS } from '../../constants/measures.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { endSelection, filterJobs, toggleJob } from '../../stores/selectionStore.js';
import { ClosedToo, offersClosed } from './ClosedJobs.js';
import { columnsWithin } from './jobColumns.js';
import { NoMatch } from './NoJobs.js';
import { sortOf } from './useJobList.js';

const TICK_WIDTH = 48;
const SCROLL_BAR = 16;

function Tick({ role = 'cell', label, checked, onPress }) {
  return (
    <View role={role} style={styles.tickCell}>
      <Tap role="checkbox" aria-checked={checked} {...{ label, onPress }} style={styles.tick}>
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          tone={checked ? 'primary' : 'muted'}
          size={20}
        />
      </Tap>
    </View>
  );
}

function Heading({ column: { by, style }, sort }) {
  const sorted = sort?.by === by;
  // Up, then down, then the list's own order again.
  const next = sorted ? (sort.down ? null : { by, down: true }) : { by };
  return (
    <Tap
      role="columnheader"
      aria-sort={sorted ? (sort.down ? 'descending' : 'ascending') : undefined}
      label={words.columns[by]}
      onPress={() => filterJobs({ sort: next })}
      style={[styles.cell, style]}
    >
      <Type variant="caption" tone={sorted ? 'primary' : 'muted'} numberOfLines={1}>
        {words.columns[by]}
      </Type>
      {sorted && <Icon name={sort.down ? 'arrow-down' : 'arrow-up'} size={14} tone="primary" />}
    </Tap>
  );
}

function Cell({ column, job, now }) {
  const { text, tone, strong, icon, iconTone = tone } = column.cell(job, now);
  const words = { variant: strong ? 'caption' : 'note', tone, numberOfLines: 2, children: text };
  if (!icon)
    return <Type role="cell" {...words} style={[styles.text, styles.alone, column.style]} />;
  return (
    <View role="cell" style={[styles.cell, column.style]}>
      <Icon name={icon} size={14} tone={iconTone} />
      <Type {...words} style={styles.text} />
    </View>
  );
}

const JobRow = memo(function JobRow(props) {
  const { job, now, columns, height, chosen, open, atCursor, onPress } = props;
  const palette = usePalette();
  const look = {
    height,
    borderColor: palette.border,
    backgroundColor: open || chosen ? palette.primary.tint : undefined,
    boxShadow: atCursor ? `inset 0 0 0 2px ${palette.primary.fill}` : undefined,
  };
  return (
    <Tap role="row" aria-current={atCursor} onPress={() => onPress(job)} style={[styles.row, look]}>
      {chosen !== undefined && (
        <Tick
          label={words.selectJob(job.jobNumber)}
          checked={chosen}
          onPress={() => toggleJob(job.id)}
        />
      )}
      {columns.map((column) => (
        <Cell key={column.by} {...{ column, job, now }} />
      ))}
    </Tap>
  );
}, dequal);

// Scrolls no further than it must to show the row at `index`.
function useRowInSight(index, height) {
  const list = useRef(null);
  const view = useRef({ top: 0, height: 0 });
  useEffect(() => {
    if (index < 0) return;
    const { top, height: room } = view.current;
    const offset = Math.min(index * height, Math.max(top, (index + 1) * height - room));
    list.current?.scrollToOffset({ offset, animated: false });
  }, [index, height]);
  return {
    ref: list,
    onLayout: ({ nativeEvent }) =>
      (view.current = { top: view.current.top, height: nativeEvent.layout.height }),
    onScroll: ({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y),
  };
}

function Rows({ list, cursor, openId, selection, readMore, ...row }) {
  const { height } = row;
  const inSight = useRowInSight(
    list.jobs.findIndex(({ id }) => id === cursor),
    height,
  );
  return (
    <FlatList
      {...inSight}
      role="rowgroup"
      data={list.jobs}
      renderItem={({ item: job }) => (
        <JobRow
          {...row}
          job={job}
          chosen={selection.allowed ? Boolean(selection.ids?.has(job.id)) : undefined}
          open={job.id === openId && !selection.ids}
          atCursor={job.id === cursor}
        />
      )}
      getItemLayout={(_, index) => ({ length: height, offset: index * height, index })}
      initialNumToRender={18}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      scrollEventThrottle={16}
      onEndReached={readMore}
      ListFooterComponent={
        offersClosed(list) ? (
          <View role="row">
            <View role="cell">
              <ClosedToo list={list} />
            </View>
          </View>
        ) : null
      }
      keyboardShouldPersistTaps="handled"
    />
  );
}

export function JobTable({ width, fontScale, filters, ...rows }) {
  const { list, selection } = rows;
  const palette = usePalette();
  const room = width - SCROLL_BAR - (selection.allowed ? TICK_WIDTH : 0);
  const columns = useMemo(() => columnsWithin(room, fontScale), [room, fontScale]);
  const { ids, allowed, selectAll } = selection;
  const allChosen = list.jobs.length > 0 && list.jobs.every(({ id }) => ids?.has(id));
  return (
    <View style={[styles.sheet, { backgroundColor: palette.surface }]}>
      <View role="table" aria-label={words.title} style={list.jobs.length > 0 && styles.fill}>
        <View role="row" style={[styles.row, styles.head, { borderColor: palette.border }]}>
          {allowed && (
            <Tick
              role="columnheader"
              label={words.selectAll}
              checked={allChosen}
              onPress={allChosen ? endSelection : selectAll}
            />
          )}
          {columns.map((column) => (
            <Heading key={column.by} column={column} sort={sortOf(filters)} />
          ))}
        </View>
        {list.jobs.length > 0 && <Rows key={list.place} {...rows} columns={columns} />}
      </View>
      {list.jobs.length === 0 && <NoMatch />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.control, boxShadow: CARD_SHADOW },
  row: { minHeight: 0, flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  head: { height: 40 },
  cell: {
    minHeight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 10,
    overflow: 'hidden',
  },
  text: { flexShrink: 1, fontSize: 14, lineHeight: 17 },
  alone: { alignSelf: 'center', paddingLeft: 10, flexShrink: 0 },
  tickCell: { width: TICK_WIDTH, marginRight: -6 },
  tick: { flex: 1, minHeight: 0, alignItems: 'center', justifyContent: 'center' },
});
