import { useState } from 'react';

import { MAX_BACKUP_SIZE_LABEL } from '@/cards';
import {
  GroupedSection,
  iconSizes,
  PressableRow,
  ProgressDialog,
  RowLabel,
  useDesignTheme,
} from '@/design';
import { CaretRightIcon, ClockCounterClockwiseIcon, ExportIcon, FilesIcon } from '@/design/icons';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/store/StoresContext';
import { useExclusiveTask } from '@/utilities/useExclusiveTask';

import { backUpCards, importTextFiles, restoreBackup, type TransferReport } from '../transfer';
import { TransferReportDialog } from './TransferReportDialog';

const transfers = [
  {
    icon: ExportIcon,
    title: 'Back up all cards',
    description: 'One file, saved wherever you choose',
    progressMessage: 'Backing up…',
    run: backUpCards,
  },
  {
    icon: ClockCounterClockwiseIcon,
    title: 'Restore from backup',
    description: `Adds cards, never overwrites. Up to ${MAX_BACKUP_SIZE_LABEL}`,
    progressMessage: 'Restoring…',
    run: restoreBackup,
  },
  {
    icon: FilesIcon,
    title: 'Import text files',
    description: 'Each .txt or .md file becomes a card',
    progressMessage: 'Importing…',
    run: importTextFiles,
  },
];

type Transfer = (typeof transfers)[number];

export function TransferSection() {
  const { colors } = useDesignTheme();
  const services = useServices();
  const { cardListStore } = useStores();
  const runExclusively = useExclusiveTask();
  const [pendingTransfer, setPendingTransfer] = useState<Transfer>();
  const [report, setReport] = useState<TransferReport | null>(null);

  function startTransfer(transfer: Transfer) {
    void runExclusively(async () => {
      setPendingTransfer(transfer);
      setReport(await transfer.run(services, cardListStore));
      setPendingTransfer(undefined);
    });
  }

  return (
    <>
      <GroupedSection
        title="Your cards"
        footnote="This phone holds the only copy of your cards. Back them up now and then."
      >
        {transfers.map((transfer) => (
          <PressableRow
            key={transfer.title}
            aria-label={transfer.title}
            accessibilityHint={transfer.description}
            onPress={() => startTransfer(transfer)}
          >
            <RowLabel
              icon={transfer.icon}
              title={transfer.title}
              description={transfer.description}
            />
            <CaretRightIcon size={iconSizes.metadata} color={colors.onSurfaceVariant} />
          </PressableRow>
        ))}
      </GroupedSection>
      {pendingTransfer && <ProgressDialog message={pendingTransfer.progressMessage} />}
      {report && <TransferReportDialog report={report} onClose={() => setReport(null)} />}
    </>
  );
}
