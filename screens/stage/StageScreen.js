// The one screen that every stage uses. What differs between stages comes from the registry.
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from 'expo-router';
import { openDossiers } from '../../components/DossierSheet.js';
import { EmptyState, IconButton, Screen, SectionTitle } from '../../components/kit/index.js';
import { GAP } from '../../constants/measures.js';
import { useSyncMarks } from '../../hooks/useShop.js';
import { dossierWords } from '../../locales/print.js';
import { stageWords } from '../../locales/stage.js';
import { stageNames } from '../../locales/workflow.js';
import { jobPath } from '../job/paths.js';
import { AddFooter } from './AddFooter.js';
import { EntryList } from './EntryList.js';
import { StageLoader } from './StageLoader.js';
import { StageStanding } from './StageStanding.js';

function Stage({ part, view }) {
  const { job, stage } = view;
  const markOf = useSyncMarks({ paused: !useIsFocused() });
  const entries = part.rows(view);
  const { Above, Footer = AddFooter } = part;
  const header = (
    <View style={styles.header}>
      <StageStanding view={view} mark={markOf(stage.id)} />
      {Above && <Above {...{ view, markOf }} />}
      {entries.length > 0 && <SectionTitle>{stageWords.entries(entries.length)}</SectionTitle>}
    </View>
  );
  const empty = part.empty && (
    <EmptyState
      title={stageWords.empty}
      {...part.empty}
      {...(view.refusal && { message: undefined })}
    />
  );
  return (
    <Screen
      title={stageNames[stage.stage]}
      subtitle={`${job.jobNumber} · ${job.partDescription}`}
      backTo={jobPath(job.id)}
      actions={
        <IconButton
          icon="print-outline"
          label={dossierWords.stage}
          onPress={() => openDossiers([job.id], { stage: stage.stage })}
        />
      }
      footer={<Footer {...{ view, part }} add={() => part.add(view)} />}
      scroll={false}
    >
      <EntryList
        {...{ entries, view, part, markOf }}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
    </Screen>
  );
}

export const StageScreen = () => (
  <StageLoader>{(part, view) => <Stage {...{ part, view }} />}</StageLoader>
);

const styles = StyleSheet.create({
  header: { gap: GAP },
});
