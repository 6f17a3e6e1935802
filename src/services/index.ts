import type { Card, PaperSize, PdfContent, Settings, SettingsChanges } from '@/cards';

export interface StoredCards {
  cards: Card[];
  unreadableCardIds: string[];
}

export interface CardStore {
  /** Rejects only if storage cannot be read at all. */
  list(): Promise<StoredCards>;
  save(card: Card): Promise<void>;
  remove(cardId: string): Promise<void>;
}

export interface SettingsStorage {
  load(): Promise<Settings>;
  /** Resolves to the stored result. Rejects if the record has a newer schema version. */
  update(changes: SettingsChanges): Promise<Settings>;
}

export interface PdfExporter {
  /** Calls `onRendered` between writing the file and opening the sheet. */
  exportPdf(content: PdfContent, paperSize: PaperSize, onRendered?: () => void): Promise<void>;
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
}

export interface TextSharer {
  shareText(title: string, text: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  shareTextFile(title: string, text: string): Promise<void>;
  shareBackupFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to an empty array on cancel. */
  pickTextFiles(): Promise<PickedFile[]>;
  /** Resolves to undefined on cancel. */
  pickBackupFile(): Promise<PickedFile | undefined>;
  /** Never rejects: a file that cannot be deleted is retried on the next call. */
  deleteTemporaryFiles(): Promise<void>;
}

export type HapticEvent = 'longPress' | 'goalReached' | 'limitRefused' | 'delete';

export interface HapticsService {
  triggerFeedback(event: HapticEvent): void;
}

/** A method that opens a system sheet rejects on failure and resolves on cancel. */
export interface Services {
  cardStore: CardStore;
  settingsStorage: SettingsStorage;
  pdfExporter: PdfExporter;
  clipboard: ClipboardService;
  textSharer: TextSharer;
  files: FileService;
  haptics: HapticsService;
  createId(): string;
}
