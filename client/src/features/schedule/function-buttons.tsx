import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { Row } from '../../ui/stack.tsx';
import { createFunctionAction } from './function-screens.ts';

export function FunctionButtons({ id, title }: { id: string; title: string }): ReactNode {
  const isWide = useIsWide();
  const actions = [createFunctionAction('tables', id), createFunctionAction('check-in', id)];
  return (
    <Row gap={0} style={{ paddingRight: 4 }}>
      {actions.map((action) => {
        const name = `${action.label}: ${title}`;
        return isWide ? (
          <Button key={name} {...action} variant="text" accessibilityLabel={name} />
        ) : (
          <IconButton key={name} {...action} label={name} />
        );
      })}
    </Row>
  );
}
