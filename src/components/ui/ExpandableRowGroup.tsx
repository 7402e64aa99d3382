import { type ReactElement, useState } from 'react';
import { Button } from './Button';
import { RowGroup } from './RowGroup';

const PAGE_SIZE = 25;

interface ExpandableRowGroupProps<Item> {
  items: Item[];
  initialCount: number;
  /** The returned element needs a `key`. */
  renderRow(item: Item): ReactElement;
}

/** Mounts a long list of rows one page at a time. */
export function ExpandableRowGroup<Item>({
  items,
  initialCount,
  renderRow,
}: ExpandableRowGroupProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextPageSize = Math.min(items.length - visibleCount, PAGE_SIZE);
  return (
    <>
      <RowGroup>{items.slice(0, visibleCount).map(renderRow)}</RowGroup>
      {nextPageSize > 0 && (
        <Button
          variant="text"
          label={`Show ${nextPageSize} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
