import type { RecordOf } from '@crm/domain/schema/registry';
import type { ComponentType } from 'react';
import type { Client } from '../../data/client.ts';
import type { ScreenHeaderProps } from '../../ui/screen/screen-header.tsx';

export interface EventTabProps {
  event: RecordOf<'events'>;
}

export interface EventTab {
  /** The value of the `tab` parameter in the event's address. */
  key: string;
  label: string;
  Content: ComponentType<EventTabProps>;
  /** Such a tab leaves out the event's progress tiles. */
  hasOwnCounts?: boolean;
  /** The actions that the screen offers while the tab is open. */
  getActions: (
    event: RecordOf<'events'>,
    client: Client,
  ) => Pick<ScreenHeaderProps, 'primaryAction' | 'actions' | 'menuActions'>;
}
