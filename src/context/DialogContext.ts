import { createRequiredContext } from './createRequiredContext';

export interface DialogRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Adds a third button. */
  alternativeLabel?: string;
  isDestructive?: boolean;
}

export type DialogAnswer = 'confirm' | 'alternative' | 'cancel';
export type ShowDialog = (request: DialogRequest) => Promise<DialogAnswer>;

export const [DialogContext, useDialog] =
  createRequiredContext<ShowDialog>('DialogContext');
