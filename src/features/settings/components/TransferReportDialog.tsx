import { ActionButton, MessageDialog } from '@/design';
import { CheckCircleIcon, WarningCircleIcon } from '@/design/icons';

import type { TransferReport } from '../transfer';

type TransferReportDialogProps = { report: TransferReport; onClose: () => void };

export function TransferReportDialog({ report, onClose }: TransferReportDialogProps) {
  return (
    <MessageDialog
      icon={report.tone === 'success' ? CheckCircleIcon : WarningCircleIcon}
      tone={report.tone}
      title={report.title}
      paragraphs={report.details}
      onDismiss={onClose}
    >
      <ActionButton label="Done" onPress={onClose} />
    </MessageDialog>
  );
}
