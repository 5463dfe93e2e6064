import { AppText, type AppTextProps } from './AppText';

/** A bold digit in the system fonts is under 0.6 em wide. Commas are narrower, and pay for a symbol's letters. */
const EM_PER_CHARACTER = 0.64;

/** Chinese, Japanese and Korean characters are square. */
const SQUARE = /[\u2E80-\uD7FF\uFF00-\uFFE6]/g;

export function emsOf(text: string): number {
  const squares = text.match(SQUARE)?.length ?? 0;
  return squares + (text.length - squares) * EM_PER_CHARACTER;
}

export function widthOfFigure(text: string, fontSize: number): number {
  return emsOf(text) * fontSize;
}

export interface FittedTextProps extends Omit<AppTextProps, 'size' | 'maxScale'> {
  /** The most that it will show, if its children are not plain text. */
  longest?: string;
  size: number;
  width: number;
  mostScale?: number;
}

/** A figure that stays on one line: it shrinks, or stops growing with the user's text size, to fit `width`. */
export function FittedText({ children, longest, size, width, mostScale = Infinity, ...rest }: FittedTextProps) {
  const room = width / widthOfFigure(longest ?? String(children), size);
  return (
    <AppText weight="bold" size={size * Math.min(room, 1)} maxScale={Math.min(Math.max(room, 1), mostScale)} {...rest}>
      {children}
    </AppText>
  );
}
