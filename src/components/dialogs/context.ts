import type { TextInputProps } from 'react-native';
import { createServiceContext } from '../../shared/serviceContext';
import type { Action, IconName } from '../kit';

export interface MenuAction extends Action {
  icon: IconName;
  destructive?: boolean;
}

export interface Menu {
  title: string;
  /** Falsy entries are left out. */
  actions: (MenuAction | false | null | undefined)[];
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** True unless told otherwise. */
  destructive?: boolean;
  onConfirm(): void;
}

export interface Prompt {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  submitLabel: string;
  input?: Pick<TextInputProps, 'placeholder' | 'keyboardType' | 'autoCapitalize' | 'autoCorrect' | 'selectTextOnFocus'>;
  /** Resolves with what is wrong, which shows beside the field, or with null to close the dialog. */
  onSubmit(text: string, cancelled: AbortSignal): Promise<string | null>;
}

/** Opens a menu or a question over any screen. The object never changes, so rows may hold on to it. */
export interface Dialogs {
  menu(menu: Menu): void;
  confirm(confirmation: Confirmation): void;
  prompt(prompt: Prompt): void;
}

export const [DialogsContext, useDialogs] = createServiceContext<Dialogs>('Dialogs');
