import { useEffect } from 'react';
import { View, type ViewProps } from 'react-native';

import { announce } from '@/utils/announce';

/** Has screen readers say `message` when it appears: a browser by the role, a phone by the call. */
export function Announced({ message, ...rest }: ViewProps & { message: string }) {
  useEffect(() => {
    announce(message);
  }, [message]);
  return <View role="alert" {...rest} />;
}
