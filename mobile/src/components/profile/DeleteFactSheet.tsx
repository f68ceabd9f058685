import { useState, type ReactElement } from 'react';
import { listSiblingFacts } from '../../domain/facts';
import type { MemoryFact } from '../../generated/api';
import { CheckboxRow, ConfirmSheet, ListGroup, type SheetControlProps } from '../ui';

interface DeleteFactSheetProps extends SheetControlProps {
  fact: MemoryFact;
  facts: MemoryFact[];
  onDeleteFact: (fact: { id: string }) => Promise<unknown>;
  /** Deleting the message also deletes `fact`. */
  onDeleteMessage: (message: { id: string }) => Promise<unknown>;
}

function describeMessageDeletion(siblingFacts: MemoryFact[]): string {
  const texts = siblingFacts.map(({ text }) => `“${text}”`).join(', ');
  return `${texts && `Metier then also forgets ${texts}. `}The rest of the chat stays.`;
}

export function DeleteFactSheet({
  fact,
  facts,
  onDeleteFact,
  onDeleteMessage,
  ...sheetProps
}: DeleteFactSheetProps): ReactElement {
  const [isMessageIncluded, setIsMessageIncluded] = useState(false);
  if (isMessageIncluded && !sheetProps.isOpen) setIsMessageIncluded(false);
  const messageId = fact.sourceMessageId;
  const note = messageId
    ? 'It came from a message, which that chat’s counselor can read until you delete it.'
    : 'Everything else stays.';

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title="Delete from memory?"
      message={`Metier will forget “${fact.text}”. ${note}`}
      confirmLabel="Delete"
      onConfirm={() =>
        messageId && isMessageIncluded ? onDeleteMessage({ id: messageId }) : onDeleteFact(fact)
      }
    >
      {messageId && (
        <ListGroup>
          <CheckboxRow
            title="Delete that message too"
            subtitle={describeMessageDeletion(listSiblingFacts(facts, fact))}
            isChecked={isMessageIncluded}
            onChange={setIsMessageIncluded}
          />
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}
