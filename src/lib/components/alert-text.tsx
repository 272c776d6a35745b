import type { ComponentProps, ReactElement } from 'react';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { AppText } from './app-text';

type AlertTextProps = Omit<ComponentProps<typeof AppText>, 'children'> & { children: string };

/** A message that a screen reader reads when it appears. A native Text ignores `aria-live`. */
export function AlertText(props: AlertTextProps): ReactElement {
  useAnnouncement(props.children);
  return <AppText role="alert" {...props} />;
}
