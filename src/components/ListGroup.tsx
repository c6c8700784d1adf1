import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its children. */
export function ListGroup({ children, style }: ListGroupProps): ReactElement {
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
});
