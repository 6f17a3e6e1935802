import { useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, IconAction, ProgressDialog, type MenuItem } from '@/design';
import {
  ChartBarIcon,
  CopyIcon,
  DotsThreeVerticalIcon,
  ExportIcon,
  FilePdfIcon,
  FileTextIcon,
  TargetIcon,
} from '@/design/icons';
import { ActionMenu } from '@/shared/ActionMenu';
import { openStatistics } from '@/shared/navigation';

import { useExportActions } from '../hooks/useExportActions';
import { TargetDialog } from './TargetDialog';

export function OverflowMenu({ cardId, title }: { cardId: string; title: string }) {
  const [overlay, setOverlay] = useState<'menu' | 'target'>();
  const actions = useExportActions(title);
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const items: MenuItem[] = [
    { label: 'Copy', icon: CopyIcon, onPress: actions.copyText },
    { label: 'Share', icon: ExportIcon, onPress: actions.shareText },
    { label: 'Export PDF', icon: FilePdfIcon, onPress: actions.exportPdf },
    { label: 'Export text file', icon: FileTextIcon, onPress: actions.exportTextFile },
    { label: 'Length target', icon: TargetIcon, onPress: () => setOverlay('target') },
    { label: 'Advanced', icon: ChartBarIcon, onPress: () => openStatistics(cardId) },
  ];

  function openMenu() {
    // On a small phone the keyboard would cover the last items.
    Keyboard.dismiss();
    setOverlay('menu');
  }

  function closeOverlay() {
    setOverlay(undefined);
  }

  return (
    <>
      <IconAction
        icon={DotsThreeVerticalIcon}
        label="More options"
        weight="bold"
        aria-expanded={overlay === 'menu'}
        onPress={openMenu}
      />
      {overlay === 'menu' && (
        <ActionMenu
          anchor={{ x: width, y: insets.top + HEADER_HEIGHT }}
          items={items}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'target' && <TargetDialog onClose={closeOverlay} />}
      {actions.isExportingPdf && <ProgressDialog message="Preparing PDF…" />}
    </>
  );
}
