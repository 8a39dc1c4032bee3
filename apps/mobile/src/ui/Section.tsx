import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText.tsx';
import { Button, type Action } from './Button.tsx';
import { Column, Row } from './layout.tsx';

type SectionProps = { title: string; action?: Action; children: ReactNode };

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap={action ? 'tiny' : 'medium'}>
      <Row>
        <AppText variant="heading" role="heading" style={{ flex: 1 }}>
          {title}
        </AppText>
        {action && <Button variant="text" {...action} />}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}
