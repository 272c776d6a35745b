import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export const SCREEN_GUTTER = 12;

/** The scrolling part of a screen, with the standard gutter and gap. */
export function ScrollBody(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow gap-2.5 px-3 pb-3"
      {...props}
    />
  );
}
