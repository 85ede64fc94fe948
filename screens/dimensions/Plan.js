// A job's measuring plan, in the order it is measured.
import { FlatList, StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { PlanLine } from '../../components/dimensions/PlanLine.js';
import {
  askToChoose,
  Button,
  Card,
  EmptyState,
  Icon,
  Inline,
  LIST_PROPS,
  Screen,
} from '../../components/kit/index.js';
import { planFeature } from '../../domain/entities/planFeature.js';
import { entryRefusal } from '../../domain/rules/guards.js';
import { useUser } from '../../hooks/useShop.js';
import { planWords as words } from '../../locales/measuring.js';
import { dimensionPath } from './paths.js';
import { usePlanEdits } from './planEdits.js';
import { WithSheet } from './WithSheet.js';

function PlanList({ job, sheet, header }) {
  const editable = !entryRefusal(useUser(), planFeature, { job });
  const edits = usePlanEdits(job.id);
  const plan = sheet.lines.map((line) => line.feature);
  const open = (screen, params) => router.push(dimensionPath(job.id, screen, params));

  async function act(feature, index) {
    const actions = {
      edit: { icon: 'create-outline', run: () => open('feature', { feature: feature.id }) },
      moveUp: { icon: 'arrow-up', disabled: index === 0, run: () => edits.move(plan, index, -1) },
      moveDown: {
        icon: 'arrow-down',
        disabled: index === plan.length - 1,
        run: () => edits.move(plan, index, 1),
      },
      remove: { icon: 'trash-outline', danger: true, run: () => edits.remove(feature) },
    };
    const options = Object.entries(actions).map(([value, action]) => ({
      value,
      label: words[value],
      ...action,
    }));
    actions[await askToChoose({ title: feature.name, options })]?.run();
  }

  const footer = editable && (
    <>
      <Inline stretch>
        <Button
          compact
          variant="secondary"
          icon="clipboard-outline"
          title={words.paste}
          onPress={() => open('paste')}
          style={styles.half}
        />
        <Button
          compact
          variant="secondary"
          icon="copy-outline"
          title={words.copy}
          onPress={() => open('copy')}
          style={styles.half}
        />
      </Inline>
      <Button icon="add" title={words.add} onPress={() => open('feature')} />
    </>
  );
  const size = plan.length > 0 && words.size(plan.length, sheet.spots.length);
  return (
    <Screen
      {...header}
      subtitle={[job.jobNumber, size].filter(Boolean).join(' · ')}
      scroll={false}
      footer={footer}
    >
      <FlatList
        {...LIST_PROPS}
        data={plan}
        renderItem={({ item, index }) => (
          <Card onPress={editable ? () => act(item, index) : undefined}>
            <PlanLine
              feature={item}
              trailing={editable && <Icon name="ellipsis-horizontal" tone="muted" />}
            />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="list-outline"
            title={words.empty}
            message={editable ? words.emptyMessage : words.emptyForOperator}
          />
        }
      />
    </Screen>
  );
}

export const Plan = () => <WithSheet title={words.title} Body={PlanList} />;

const styles = StyleSheet.create({
  half: { flex: 1 },
});
