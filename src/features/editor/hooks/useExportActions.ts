import { useState } from 'react';

import { useShowToast } from '@/design';
import { useServices } from '@/services/ServicesContext';
import { useEditorStore } from '@/store/editor/EditorStoreContext';
import { useSetting } from '@/store/StoresContext';
import { useExclusiveTask } from '@/utilities/useExclusiveTask';

const exportMessages = { empty: 'Nothing to export', failure: 'Export failed, try again' };
const shareMessages = { ...exportMessages, failure: "Couldn't share, try again" };
const copyMessages = { empty: 'Nothing to copy', failure: "Couldn't copy, try again" };

export function useExportActions(title: string) {
  const { clipboard, files, pdfExporter, textSharer } = useServices();
  const editorStore = useEditorStore();
  const paperSize = useSetting('paperSize');
  const showToast = useShowToast();
  const runExclusively = useExclusiveTask();
  const [isExportingPdf, setIsExportingPdf] = useState(false);

  function createAction(messages: typeof exportMessages, send: (text: string) => Promise<void>) {
    return () => {
      const { text } = editorStore.getState();
      if (text === '') return showToast(messages.empty, 'info');
      void runExclusively(() => send(text).catch(() => showToast(messages.failure, 'error')));
    };
  }

  return {
    isExportingPdf,
    copyText: createAction(copyMessages, async (text) => {
      await clipboard.copyText(text);
      showToast('Copied', 'success');
    }),
    shareText: createAction(shareMessages, (text) => textSharer.shareText(title, text)),
    exportTextFile: createAction(exportMessages, (text) => files.shareTextFile(title, text)),
    exportPdf: createAction(exportMessages, (body) => {
      setIsExportingPdf(true);
      const hideSpinner = () => setIsExportingPdf(false);
      return pdfExporter.exportPdf({ title, body }, paperSize, hideSpinner).finally(hideSpinner);
    }),
  };
}
