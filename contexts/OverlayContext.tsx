import { createContext, useContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useProvided } from './provided';

export interface Answer<Key extends string> {
  readonly key: Key;
  readonly label: string;
  readonly look?: 'primary' | 'danger';
}

export interface Question<Key extends string = string> {
  readonly title: string;
  readonly paragraphs: readonly { heading?: string; text: string }[];
  readonly answers: readonly Answer<Key>[];
  /** The label of the button that changes nothing. It comes last, and is "Cancel" unless given. */
  readonly dismiss?: string;
}

export type Overlay =
  | { kind: 'dialog'; question: Question; settle(key: string | null): void }
  | { kind: 'sheet'; title: string; content: ReactNode };

interface OverlayActions {
  /** Resolves to the chosen answer's key, or to null if the dialog is dismissed. */
  ask<Key extends string>(question: Question<Key>): Promise<Key | null>;
  /** Asks before something is destroyed. */
  confirm(title: string, text: string, label: string): Promise<boolean>;
  openSheet(title: string, content: ReactNode): void;
  closeSheet(): void;
}

const ActionsContext = createContext<OverlayActions | null>(null);
const ShownContext = createContext<Overlay | null>(null);

/** Holds the one dialog or sheet that is open. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [shown, setShown] = useState<Overlay | null>(null);
  const actions = useMemo<OverlayActions>(() => {
    const ask = <Key extends string>(question: Question<Key>) =>
      new Promise<Key | null>((resolve) => {
        Keyboard.dismiss();
        const settle = (key: Key | null) => {
          setShown(null);
          resolve(key);
        };
        setShown({ kind: 'dialog', question, settle });
      });
    return {
      ask,
      confirm: async (title, text, label) =>
        (await ask({ title, paragraphs: [{ text }], answers: [{ key: 'yes', label, look: 'danger' }] })) !== null,
      openSheet: (title, content) => setShown({ kind: 'sheet', title, content }),
      closeSheet: () => setShown((current) => (current?.kind === 'sheet' ? null : current)),
    };
  }, []);
  return (
    <ActionsContext value={actions}>
      <ShownContext value={shown}>{children}</ShownContext>
    </ActionsContext>
  );
}

export function useOverlay(): OverlayActions {
  return useProvided(ActionsContext);
}

export function useShownOverlay(): Overlay | null {
  return useContext(ShownContext);
}
