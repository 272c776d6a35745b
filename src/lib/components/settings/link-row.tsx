import type { ReactElement } from 'react';
import { Icon } from '../icon';
import { Touchable } from '../touchable';
import { RowContent, type RowContentProps } from './row-content';

export function LinkRow({
  onPress,
  ...rowProps
}: RowContentProps & { onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <RowContent {...rowProps}>
        {rowProps.value === undefined && <Icon name="chevron-right" />}
      </RowContent>
    </Touchable>
  );
}
