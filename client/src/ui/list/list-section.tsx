import { Fragment, type ReactNode } from 'react';
import type { CopyQuery } from '../../data/query-cache.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { type Action, Button } from '../button.tsx';
import { CardList } from '../card.tsx';
import { EmptyNote } from '../empty-state.tsx';
import { Section } from '../section.tsx';

const DEFAULT_INITIAL_ROW_COUNT = 5;

interface ListSectionProps<Filter, Row> {
  title: string;
  action?: Action;
  listRows: CopyQuery<[filter: Filter, limit: number], Row[]>;
  filter: Filter;
  initialRowCount?: number;
  renderRow: (row: Row) => ReactNode;
  /** Without it, an empty section is hidden. */
  emptyMessage?: string;
}

/** The last row of the section named `title`. */
export function ShowMoreButton({
  title,
  onPress,
}: {
  title: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Button
      label="Show more"
      accessibilityLabel={`Show more: ${title}`}
      variant="text"
      onPress={onPress}
    />
  );
}

/** A titled list within a scrolling screen. It shows a few rows, and more on request. */
export function ListSection<Filter, Row extends { id: string }>({
  title,
  action,
  listRows,
  filter,
  initialRowCount = DEFAULT_INITIAL_ROW_COUNT,
  renderRow,
  emptyMessage,
}: ListSectionProps<Filter, Row>): ReactNode {
  const { rows, hasMore, loadMore } = usePagedQuery(listRows, filter, initialRowCount);
  if (!rows) return null;
  if (rows.length === 0) {
    return (
      emptyMessage && (
        <Section title={title} action={action}>
          <EmptyNote message={emptyMessage} />
        </Section>
      )
    );
  }
  return (
    <Section title={title} action={action}>
      <CardList>
        {rows.map((row) => (
          <Fragment key={row.id}>{renderRow(row)}</Fragment>
        ))}
        {hasMore && <ShowMoreButton title={title} onPress={loadMore} />}
      </CardList>
    </Section>
  );
}
