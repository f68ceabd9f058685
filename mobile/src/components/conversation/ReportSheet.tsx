import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../domain/errorMessages';
import { reportReasonValues, type ReportReason } from '../../generated/api';
import {
  Button,
  ErrorText,
  ListGroup,
  RadioRow,
  Sheet,
  SheetContent,
  useSheetSubmit,
  type SheetControlProps,
} from '../ui';

const REASON_LABELS: Record<ReportReason, string> = {
  inaccurate: 'Wrong or misleading',
  unhelpful: 'Not helpful',
  offensive: 'Offensive or biased',
  unsafe: 'Unsafe advice',
  other: 'Something else',
};

interface ReportSheetProps extends SheetControlProps {
  onReport: (reason: ReportReason) => Promise<unknown>;
}

function ReportForm({ onClose, onReport }: Omit<ReportSheetProps, 'isOpen'>): ReactElement {
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const { submit, isSubmitting, error } = useSheetSubmit(onClose);
  return (
    <SheetContent
      title="Report this reply"
      description="We keep a copy of the reply for review, even if you delete this chat."
      footer={
        <>
          <ErrorText message={error ? getErrorMessage(error) : undefined} className="text-center" />
          <Button
            label="Send report"
            isLoading={isSubmitting}
            isDisabled={!selectedReason}
            onPress={() => selectedReason && void submit(() => onReport(selectedReason))}
          />
        </>
      }
    >
      <ListGroup role="radiogroup" aria-label="Reason">
        {reportReasonValues.map((reason) => (
          <RadioRow
            key={reason}
            title={REASON_LABELS[reason]}
            isChecked={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
    </SheetContent>
  );
}

export function ReportSheet({ isOpen, ...formProps }: ReportSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose}>
      <ReportForm {...formProps} />
    </Sheet>
  );
}
