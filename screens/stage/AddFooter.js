// A stage's Add button or, for someone who may not add, the reason.
import { Button, Type } from '../../components/kit/index.js';
import { stageWords } from '../../locales/stage.js';

export const FooterNote = ({ children }) => (
  <Type variant="note" tone="muted" center>
    {children}
  </Type>
);

export function AddFooter({ view: { refusal, entity }, part, add }) {
  if (!refusal) return <Button title={part.addLabel} icon="add" onPress={add} />;
  const wrongRole = refusal.code === 'forbidden';
  return (
    <FooterNote>
      {wrongRole ? stageWords.recordedByOthers(entity.writers) : refusal.message}
    </FooterNote>
  );
}
