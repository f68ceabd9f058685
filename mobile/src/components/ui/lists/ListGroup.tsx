import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { joinClasses } from '../joinClasses';

/** Rounds and separates a fixed set of rows. */
export function ListGroup({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={joinClasses('gap-0.5 overflow-hidden rounded-group', className)}
      {...viewProps}
    />
  );
}

interface ListGroupItemProps extends Pick<ViewProps, 'children'> {
  /** The row's index within its group. */
  index: number;
  /** The number of rows in the group. */
  count: number;
}

/** Gives one row of a virtualized list the corners and gap that it would have in a `ListGroup`. */
export function ListGroupItem({ index, count, children }: ListGroupItemProps): ReactElement {
  return (
    <View
      className={joinClasses(
        'overflow-hidden',
        index === 0 ? 'rounded-t-group' : 'mt-0.5',
        index === count - 1 && 'rounded-b-group',
      )}
    >
      {children}
    </View>
  );
}
