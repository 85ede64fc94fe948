// A stage's entries. Edit and Delete come by a swipe, or by a tap, which suits gloves better.
import { useRef, useState } from 'react';
import { SwipeListView } from 'react-native-swipe-list-view';
import { LIST_PROPS, openSheet } from '../../components/kit/index.js';
import { stageWords } from '../../locales/stage.js';
import { entityOf } from './basicPart.js';
import { ACTION_WIDTH, EntryRow, EntrySheet, SwipeActions } from './EntryRow.js';
import { deleteEntry } from './stageActions.js';

// A mouse drag ends in a click on the row that was dragged.
const CLICK_AFTER_DRAG_MS = 250;
// A gloved tap wanders further than the library's 2 points.
const SWIPE_FROM = 12;

function actionsOn(entry, view, part) {
  if (!view.mayChange(entry)) return [];
  const edit = () => part.edit(entry, view);
  const remove = async () =>
    deleteEntry(
      entry,
      { ...view, entity: entityOf(entry, view) },
      await part.deletion?.(entry, view),
    );
  return [
    part.mayEdit(entry, view) && {
      title: stageWords.edit,
      icon: 'pencil',
      tone: 'primary',
      run: edit,
    },
    { title: stageWords.remove, icon: 'trash-outline', tone: 'danger', run: remove },
  ].filter(Boolean);
}

function showEntry(entry, view, part) {
  const actions = actionsOn(entry, view, part);
  return openSheet({
    title: entityOf(entry, view).label,
    cancelLabel: stageWords.close,
    render: (close) => <EntrySheet {...{ entry, view, part, actions, close }} />,
  });
}

export function EntryList({ entries, view, part, markOf, ...list }) {
  // Only the swiped row has buttons behind it: screen readers would announce hidden ones.
  const [swiped, setSwiped] = useState(null);
  const justDragged = useRef(false);

  const rows = entries.map((entry) => {
    const count = actionsOn(entry, view, part).length;
    return { entry, disableLeftSwipe: count === 0, rightOpenValue: -count * ACTION_WIDTH };
  });

  function endDrag() {
    justDragged.current = true;
    setTimeout(() => (justDragged.current = false), CLICK_AFTER_DRAG_MS);
  }

  function press(entry, swipeRows) {
    if (justDragged.current) return;
    if (swiped) swipeRows[swiped]?.closeRow();
    if (swiped === entry.id) return;
    if (part.open) part.open(entry, view);
    else showEntry(entry, view, part);
  }

  return (
    <SwipeListView
      {...LIST_PROPS}
      {...list}
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      initialNumToRender={8}
      windowSize={7}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      closeOnRowBeginSwipe
      swipeToOpenPercent={25}
      directionalDistanceChangeThreshold={SWIPE_FROM}
      swipeGestureBegan={setSwiped}
      swipeGestureEnded={endDrag}
      onRowDidClose={(id) => setSwiped((open) => (open === id ? null : open))}
      renderItem={({ item: { entry } }, swipeRows) => (
        <EntryRow
          {...{ entry, view, part }}
          mark={markOf(entry.id)}
          onPress={() => press(entry, swipeRows)}
        />
      )}
      renderHiddenItem={({ item: { entry } }, swipeRows) => (
        <SwipeActions
          actions={swiped === entry.id ? actionsOn(entry, view, part) : []}
          onChosen={(run) => {
            swipeRows[entry.id]?.closeRow();
            run();
          }}
        />
      )}
    />
  );
}
