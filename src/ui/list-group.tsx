import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { Divider } from './divider';

/** A card of rows, with a divider between its direct children. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
});
