// Labelled values of a record, read-only.
import { StyleSheet, View } from 'react-native';
import { useLive } from '../../hooks/useLive.js';
import { useRoom } from '../../hooks/useRoom.js';
import { Type } from '../kit/index.js';
import { nameOf, showValue } from './showValue.js';

async function referencedNames(store, fields, record) {
  const names = {};
  for (const [name, { kind, entity }] of Object.entries(fields)) {
    const target = kind === 'reference' && record[name] && (await store.get(entity, record[name]));
    if (target) names[target.id] = nameOf(target);
  }
  return names;
}

/** The fields in `marked` stand out. Large text puts each value under its label. */
export function ValueList({ fields, record, only = Object.keys(fields), marked = [] }) {
  const side = useRoom().largeText ? {} : styles;
  const { data: names } = useLive(
    (store) => referencedNames(store, fields, record),
    [fields, record],
  );
  return (
    <View style={styles.list}>
      {only.map((name) => (
        <View key={name} style={side.line}>
          <Type variant="note" tone="neutral" style={side.label}>
            {fields[name].label}
          </Type>
          <Type
            variant="label"
            tone={marked.includes(name) ? 'warning' : undefined}
            figures
            selectable
            style={side.value}
          >
            {showValue(fields[name], name, record, names ?? {})}
          </Type>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  label: { flex: 2 },
  value: { flex: 3 },
});
