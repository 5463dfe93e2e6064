import { View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { FIXED_TEXT_SCALE } from '@/theme';

interface Props {
  text: string;
  /** For a screen reader, if not the text. */
  spoken?: string;
  /** A figure, as against a hint. */
  isResult?: boolean;
  testID: string;
}

/** Above Save: what saving will do. */
export function PreviewLine({ text, spoken, isResult, testID }: Props) {
  return (
    <View accessible role="note" aria-label={spoken ?? text} testID={testID}>
      <Detail
        weight={isResult ? 'semibold' : 'regular'}
        tone={isResult ? 'accent' : 'detail'}
        maxScale={FIXED_TEXT_SCALE}
        style={layout.centredText}
      >
        {text}
      </Detail>
    </View>
  );
}
