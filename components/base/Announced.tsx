import { useEffect } from 'react';
import { View, type ViewProps } from 'react-native';

import { announce } from '@/utils/announce';

const alreadySaid = new WeakSet<object>();

interface Props extends ViewProps {
  message: string;
  /** What the message is about, if it follows the driver from screen to screen and should be said only once. */
  subject?: object;
}

/** Has screen readers say `message` when it appears: a browser by the role, a phone by the call. */
export function Announced({ message, subject, ...rest }: Props) {
  useEffect(() => {
    if (subject && alreadySaid.has(subject)) return;
    if (subject) alreadySaid.add(subject);
    announce(message);
  }, [message, subject]);
  return <View role="alert" {...rest} />;
}
