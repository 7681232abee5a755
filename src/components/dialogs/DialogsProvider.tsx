import { useCallback, useId, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { KitProvider } from '../kit';
import { ActionMenu } from './ActionMenu';
import { ConfirmDialog } from './ConfirmDialog';
import { DialogsContext, type Confirmation, type Menu, type Prompt } from './context';
import type { Closable } from './DialogFrame';
import { PromptDialog } from './PromptDialog';

export function DialogsProvider({ children }: { children: ReactNode }) {
  const [menu, shownMenu] = useOverlay<Menu>(ActionMenu);
  const [confirm, shownConfirmation] = useOverlay<Confirmation>(ConfirmDialog);
  const [prompt, shownPrompt] = useOverlay<Prompt>(PromptDialog);
  const dialogs = useMemo(() => ({ menu, confirm, prompt }), [menu, confirm, prompt]);

  return (
    <DialogsContext value={dialogs}>
      <KitProvider>
        {children}
        {shownMenu}
        {shownConfirmation}
        {shownPrompt}
      </KitProvider>
    </DialogsContext>
  );
}

/** Keeps the last request after closing, so that its text stays while the overlay fades. */
function useOverlay<Request extends object>(Overlay: ComponentType<Request & Closable>) {
  const id = useId();
  const [shown, setShown] = useState<{ request: Request; turn: number; isOpen: boolean }>();
  const open = useCallback(
    (request: Request) => setShown((last) => ({ request, turn: (last?.turn ?? 0) + 1, isOpen: true })),
    [],
  );
  const close = () => setShown((last) => (last && last.turn === shown?.turn ? { ...last, isOpen: false } : last));

  return [
    open,
    shown && <Overlay key={id + shown.turn} {...shown.request} isOpen={shown.isOpen} onClose={close} />,
  ] as const;
}
