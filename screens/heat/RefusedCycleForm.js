// Corrects a cycle that the server refused. The forms that start one cannot take its place in the queue.
import { useMemo } from 'react';
import { RecordForm } from '../../components/form/RecordForm.js';
import { LoadingScreen, LockedScreen } from '../../components/kit/index.js';
import { entityNamed } from '../../domain/entities/index.js';
import { useRefusedChange } from '../../hooks/useRefusedChange.js';
import { heatWords } from '../../locales/heat.js';
import { storeWords } from '../../locales/store.js';
import { inOwnUnit, storedValues, unitProps } from './inUnit.js';

const ASKED = ['furnaceId', 'cycle', 'unit', 'setTempC', 'soakMin', 'startAt', 'endAt', 'note'];
const FRAME = { title: heatWords.editTimes, backTo: '/profile' };

function formOf({ entity, current }) {
  const { name, fields, fixed, check } = entityNamed(entity);
  const asked = ASKED.filter((one) => one in fields && !(current && fixed.includes(one)));
  return inOwnUnit({
    name,
    check,
    fields: Object.fromEntries(asked.map((one) => [one, fields[one]])),
  });
}

export function RefusedCycleForm() {
  const refused = useRefusedChange();
  const entity = useMemo(() => refused && formOf(refused), [refused]);
  if (refused === undefined) return <LoadingScreen {...FRAME} />;
  if (!refused) return <LockedScreen {...FRAME} message={storeWords.notInReview} />;
  return (
    <RecordForm
      {...FRAME}
      entity={entity}
      fieldProps={(name, values, form) => unitProps(entity, name, { unit: 'C', ...values }, form)}
      beforeSave={(payload) => storedValues(entity, payload)}
    />
  );
}
