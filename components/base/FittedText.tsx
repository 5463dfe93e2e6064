import { AppText, type AppTextProps } from './AppText';

/** A bold digit in the system fonts is under 0.6 em wide. Commas are narrower, and pay for a symbol's letters. */
const EM_PER_CHARACTER = 0.64;

export function widthOfFigure(text: string, fontSize: number): number {
  return text.length * fontSize * EM_PER_CHARACTER;
}

interface Props extends Omit<AppTextProps, 'size' | 'maxScale' | 'children'> {
  children: string;
  size: number;
  width: number;
  mostScale?: number;
}

/** A figure that stays on one line: it shrinks, or stops growing with the user's text size, to fit `width`. */
export function FittedText({ children, size, width, mostScale = Infinity, ...rest }: Props) {
  const room = width / widthOfFigure(children, size);
  return (
    <AppText weight="bold" size={size * Math.min(room, 1)} maxScale={Math.min(Math.max(room, 1), mostScale)} {...rest}>
      {children}
    </AppText>
  );
}
