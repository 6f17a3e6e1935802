import { CopyIcon, PencilSimpleIcon, TrashIcon } from '@/design/icons';

/** Offered both in a row's long-press menu and as its accessibility actions. */
export const cardActions = [
  { name: 'rename', label: 'Rename', icon: PencilSimpleIcon },
  { name: 'duplicate', label: 'Duplicate', icon: CopyIcon },
  { name: 'delete', label: 'Delete', icon: TrashIcon, isDestructive: true },
] as const;

export type CardActionName = (typeof cardActions)[number]['name'];
