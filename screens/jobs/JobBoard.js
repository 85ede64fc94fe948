// Jobs on a wide screen: the counts, the table, and the open job beside it.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP, GUTTER, RAIL_WIDTH, TARGET } from '../../constants/measures.js';
import { JobPane, PANE_WIDTH } from '../job/JobPane.js';
import { Arrival } from './Arrival.js';
import { ClosedInstead } from './ClosedJobs.js';
import { CountStrip } from './CountStrip.js';
import { JobTable } from './JobTable.js';

// A window this wide has a mouse. A narrower one may be a tablet, under a finger.
const MOUSE_FROM_WIDTH = 1280;
const MOUSE_ROW = 40;

export function JobBoard({ onClose, ...table }) {
  const { list, filters, openId } = table;
  const { width, fontScale } = useWindowDimensions();
  const room = width - RAIL_WIDTH - 2 * GUTTER - (openId ? PANE_WIDTH + GAP : 0);
  const height = Math.max(
    width >= MOUSE_FROM_WIDTH ? MOUSE_ROW : TARGET,
    Math.round(MOUSE_ROW * fontScale),
  );
  return (
    <>
      <CountStrip filters={filters} counts={list.counts} />
      <Arrival />
      <ClosedInstead list={list} />
      <View style={styles.sides}>
        <JobTable {...table} {...{ height, fontScale }} width={room} />
        {openId ? <JobPane key={openId} id={openId} onClose={onClose} /> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row', gap: GAP, paddingBottom: GAP },
});
