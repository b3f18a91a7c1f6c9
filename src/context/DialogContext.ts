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

/** The dialog is drawn in the app's root view, so close any Sheet before showing it. */
export const [DialogContext, useDialog] =
  createRequiredContext<ShowDialog>('DialogContext');
