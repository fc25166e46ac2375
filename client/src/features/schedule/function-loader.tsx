import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';

export interface FunctionProps {
  event: RecordOf<'events'>;
  eventFunction: RecordOf<'functions'>;
}

interface FunctionLoaderProps {
  /** Defaults to the route's `id` parameter. */
  id?: string;
  children: (records: FunctionProps) => ReactNode;
}

/** Loads a function and its event. */
export function FunctionLoader({ id, children }: FunctionLoaderProps): ReactNode {
  return (
    <RecordLoader entityName="functions" id={id}>
      {(eventFunction) => (
        <RecordLoader entityName="event-days" id={eventFunction.eventDayId}>
          {(day) => (
            <RecordLoader entityName="events" id={day.eventId}>
              {(event) => children({ event, eventFunction })}
            </RecordLoader>
          )}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}
