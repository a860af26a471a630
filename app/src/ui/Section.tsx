import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Column, Row } from './layout';
import type { Offer } from './Notice';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Offer;
  children: ReactNode;
}): ReactElement {
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="label" heading>
          {title}
        </Text>
        {action && <Button {...action} kind="link" />}
      </Row>
      {children}
    </Column>
  );
}
