import { useRef, useState } from 'react';
import { View } from 'react-native';

import { IconAction, ProgressDialog, type MenuItem, type Point } from '@/design';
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
  const buttonRef = useRef<View>(null);
  const [menuAnchor, setMenuAnchor] = useState<Point>();
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const actions = useExportActions(title);

  const items: MenuItem[] = [
    { label: 'Copy', icon: CopyIcon, onPress: actions.copyText },
    { label: 'Share', icon: ExportIcon, onPress: actions.shareText },
    { label: 'Export PDF', icon: FilePdfIcon, onPress: actions.exportPdf },
    { label: 'Export text file', icon: FileTextIcon, onPress: actions.exportTextFile },
    { label: 'Length target', icon: TargetIcon, onPress: () => setIsEditingTarget(true) },
    { label: 'Advanced', icon: ChartBarIcon, onPress: () => openStatistics(cardId) },
  ];

  function openMenu() {
    const bounds = buttonRef.current?.getBoundingClientRect();
    if (bounds) setMenuAnchor({ x: bounds.right, y: bounds.bottom });
  }

  return (
    <>
      <View ref={buttonRef} collapsable={false}>
        <IconAction
          icon={DotsThreeVerticalIcon}
          label="More options"
          weight="bold"
          aria-expanded={menuAnchor !== undefined}
          onPress={openMenu}
        />
      </View>
      {menuAnchor && (
        <ActionMenu
          anchor={menuAnchor}
          alignment="end"
          items={items}
          onDismiss={() => setMenuAnchor(undefined)}
        />
      )}
      {isEditingTarget && <TargetDialog onClose={() => setIsEditingTarget(false)} />}
      {actions.isExportingPdf && <ProgressDialog message="Preparing PDF…" />}
    </>
  );
}
