import type { Timestamp } from '@coached/domain/zonedTime';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { TimeAgo } from '../feed/TimeAgo.tsx';

type CoachTextCardProps = {
  icon: LucideIcon;
  title: string;
  timestamp: Timestamp;
  text: string;
  /** A control beside the title. */
  action?: ReactNode;
  children?: ReactNode;
};

export function CoachTextCard({
  icon,
  title,
  timestamp,
  text,
  action,
  children,
}: CoachTextCardProps): ReactElement {
  return (
    <Card>
      <Row>
        <Icon icon={icon} color="accent" />
        <Column gap="none" isFlexible>
          <AppText variant="label" role="heading">
            {title}
          </AppText>
          <TimeAgo timestamp={timestamp} />
        </Column>
        {action}
      </Row>
      <AppText selectable>{text}</AppText>
      {children}
    </Card>
  );
}
