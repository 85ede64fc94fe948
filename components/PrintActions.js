// The Print and Share buttons for a printout. `build()` makes it, as in usePrinting.
import { StyleSheet } from 'react-native';
import { usePrinting } from '../hooks/usePrinting.js';
import { labelWords } from '../locales/labels.js';
import { printWords as words } from '../locales/print.js';
import { Button, ChoiceField, Inline, Notice } from './kit/index.js';

const PAPERS = Object.entries(labelWords.papers).map(([value, label]) => ({ value, label }));

export const PaperChoice = (props) => (
  <ChoiceField label={labelWords.paper} options={PAPERS} {...props} />
);

export function PrintActions({ build }) {
  const { print, share, busy, error } = usePrinting(build);
  const stateOf = (name) => ({
    busy: busy === name,
    disabled: busy !== null && busy !== name,
    style: styles.button,
  });
  return (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      <Inline>
        {share && (
          <Button
            title={words.share}
            icon="share-outline"
            variant="secondary"
            onPress={share}
            {...stateOf('share')}
          />
        )}
        <Button
          title={share ? words.print : words.printOrSave}
          icon="print-outline"
          onPress={print}
          {...stateOf('print')}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
