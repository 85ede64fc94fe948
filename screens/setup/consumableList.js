// How batches of wire and flux show in Setup. A new delivery is a new record, never an edit.
import { router } from 'expo-router';
import { askToConfirm, Button } from '../../components/kit/index.js';
import { CODE_INPUT } from '../../constants/inputs.js';
import { batchWords as words } from '../../locales/traceability.js';
import { recordPath } from './paths.js';

const mayRenumber = async ({ batchNumber }, record) =>
  batchNumber === record.batchNumber ||
  askToConfirm({
    title: words.renumber,
    message: words.renumberHelp(record.batchNumber),
    confirmLabel: words.mistyped,
  });

const AnotherBatch = ({ name }) => (
  <Button
    compact
    variant="secondary"
    icon="add"
    title={words.another}
    onPress={() => router.replace(recordPath('consumable', 'new', { name }))}
  />
);

export const consumableList = {
  form: { fieldProps: (name) => name === 'batchNumber' && CODE_INPUT },
  edit: (record) => ({
    above: <AnotherBatch name={record.name} />,
    beforeSave: async (values) => (await mayRenumber(values, record)) && {},
  }),
};
