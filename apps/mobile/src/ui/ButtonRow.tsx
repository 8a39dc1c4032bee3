import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout.tsx';

/** Shares a line between buttons, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="small" isWrapping>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, maxWidth: '100%' }}>{child}</View>,
      )}
    </Row>
  );
}
