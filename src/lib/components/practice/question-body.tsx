import type { PropsWithChildren, ReactElement, Ref } from 'react';
import type { ScrollView } from 'react-native';
import { AppText } from '../app-text';
import { ScrollBody } from '../scroll-body';
import { Motion } from './motion';

interface QuestionBodyProps extends PropsWithChildren {
  prompt: string;
  ref?: Ref<ScrollView>;
}

/** The scrolling part of a question, which slides in on mount. */
export function QuestionBody({ prompt, ref, children }: QuestionBodyProps): ReactElement {
  return (
    <Motion effect="slide" style={{ flex: 1 }}>
      <ScrollBody ref={ref}>
        <AppText role="heading" variant="heading" className="px-1">
          {prompt}
        </AppText>
        {children}
      </ScrollBody>
    </Motion>
  );
}
