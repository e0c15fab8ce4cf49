import { memo, type ReactElement } from 'react';
import type { DayRow, ItemCursor, ItemSales } from '../../api/report/breakdown';
import { salesByDay, salesByItem, type Report } from '../../api/report/report';
import type { Books } from '../../api/books';
import type { Page } from '../../api/database/page';
import type { Day } from '../../api/value/day';
import { useFormat } from '../books/business';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../screen/PagedList';

export type By = 'item' | 'day';

type Row = ItemSales | DayRow;
type Cursor = ItemCursor | Day;

const BreakdownRow = memo(function BreakdownRow({ row }: { row: Row }) {
  const format = useFormat();
  const [title, detail] =
    'name' in row
      ? [row.name, `${format.quantity(row.quantity, row.unit)} sold`]
      : [
          format.day(row.id),
          `${format.day(row.id, 'weekday')} · ${format.count(row.sales, 'sale')}`,
        ];
  return (
    <ListRow
      title={title}
      detail={detail}
      badge={row.profit < 0 ? { label: 'Loss', tone: 'danger' } : undefined}
      value={format.money(row.revenue)}
      valueDetail={`Profit ${format.money(row.profit)}`}
    />
  );
});

interface Props {
  /** Without a report and a way to break it down, only the header shows. */
  report: Report | undefined;
  by: By | undefined;
  header: ReactElement;
}

/** Sales by item or by day. One list serves both, so that its header stays put between them. */
export function Breakdown({ report, by, header }: Props): ReactElement {
  const range = report?.range;
  const read = async (books: Books, cursor: Cursor | null): Promise<Page<Row, Cursor>> => {
    if (!range || !by) {
      return { rows: [], next: null };
    }
    return by === 'item'
      ? salesByItem(books, range, cursor as ItemCursor | null)
      : salesByDay(books, range, cursor as Day | null);
  };
  return (
    <PagedList<Row, Cursor>
      queryKey={['breakdown', by, range]}
      read={read}
      row={row => <BreakdownRow row={row} />}
      header={header}
      empty={
        by && report?.statement.sales === 0 ? (
          <EmptyState
            icon="chart-box-outline"
            title="No sales on these dates"
            text="Try a longer period, or record a sale."
          />
        ) : (
          <></>
        )
      }
    />
  );
}
