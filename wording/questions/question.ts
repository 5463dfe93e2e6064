export interface Answer<Key> {
  /** What `ask` resolves to. */
  readonly key: Key;
  readonly label: string;
  readonly look?: 'primary' | 'danger';
}

export interface Paragraph {
  readonly heading?: string;
  readonly text: string;
}

export interface Question<Key = unknown> {
  readonly title: string;
  readonly paragraphs: readonly Paragraph[];
  readonly answers: readonly Answer<Key>[];
  /** The label of the button that changes nothing. It comes last, and is "Cancel" unless given. */
  readonly dismiss?: string;
  /** Puts that button first, where the question before had its answer, so that a second tap there does no harm. */
  readonly isDismissFirst?: boolean;
}
