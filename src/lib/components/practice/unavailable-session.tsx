import type { PropsWithChildren, ReactElement } from 'react';
import { EmptyState } from '../empty-state';
import type { KitePose } from '../kite';
import { StackHeader } from '../screen-header';
import { ScrollBody } from '../scroll-body';

interface UnavailableSessionProps extends PropsWithChildren {
  title: string;
  pose: KitePose;
  heading: string;
  message: string;
}

/** Says why a session cannot start. `children` are what to do next. */
export function UnavailableSession({
  title,
  pose,
  heading,
  message,
  children,
}: UnavailableSessionProps): ReactElement {
  return (
    <>
      <StackHeader title={title} />
      <ScrollBody>
        <EmptyState pose={pose} title={heading} message={message}>
          {children}
        </EmptyState>
      </ScrollBody>
    </>
  );
}
