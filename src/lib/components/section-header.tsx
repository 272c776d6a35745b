import type { ReactElement } from 'react';
import { AppText } from './app-text';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="accent" className="px-1 pt-1">
      {title}
    </AppText>
  );
}
