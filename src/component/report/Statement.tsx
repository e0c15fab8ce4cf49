import { Fragment, type ReactElement } from 'react';
import { taxLabel } from '../../api/business/settings';
import type { ProfitAndLoss } from '../../api/report/profit';
import { getTakings, type Report } from '../../api/report/report';
import { statementLines, type StatementLine } from '../../api/report/statement';
import type { DayRange } from '../../api/value/day';
import { sum } from '../../api/value/exact';
import { useRead } from '../books/books';
import { useFormat, useSettings } from '../books/business';
import { useMethods } from '../payment/useMethods';
import { FigureRow } from '../ui/Figure';
import { Column, Panel } from '../ui/Layout';
import { Account, Note, Part, Total } from './Account';

function Line({ line, statement }: { line: StatementLine; statement: ProfitAndLoss }) {
  const format = useFormat();
  const { id, label, kind, amounts } = line;
  const details: Record<string, string | undefined> = {
    revenue: `· ${format.count(statement.sales, 'sale')}`,
    returns: `· ${format.count(statement.returns, 'credit note')}`,
    surplus: '· adds to profit',
  };
  const row = { label, amount: amounts[0], detail: details[id] };
  if (kind === 'total') {
    return <Total {...row} variant={id === 'net' ? 'heading' : 'strong'} />;
  }
  return kind === 'line' ? <FigureRow {...row} /> : <Part {...row} />;
}

function Takings({ range }: { range: DayRange }) {
  const { labelOf } = useMethods();
  const takings = useRead(['takings', range], books => getTakings(books, range)).data ?? [];
  return takings.length === 0 ? null : (
    <Account title="Takings">
      {takings.map(({ method, taken, refunded }) => (
        <Fragment key={method}>
          <FigureRow label={labelOf(method)} amount={taken - refunded} />
          {refunded > 0 && <Part label="After refunds of" amount={refunded} />}
        </Fragment>
      ))}
      <Total label="All takings" amount={sum(takings.map(row => row.taken - row.refunded))} />
      <Note>All money received on these dates, whenever the sale was made.</Note>
    </Account>
  );
}

/** Profit and loss, and beneath it the sums that are not profit. */
export function Statement({ report: { statement, range } }: { report: Report }): ReactElement {
  const format = useFormat();
  const settings = useSettings();
  const { unpaidSales } = statement;
  const taxed = statement.tax !== 0 || settings.taxRate > 0;
  return (
    <Column gap="sm">
      <Account title="Profit and loss">
        {statementLines([statement]).map(line => (
          <Line key={line.id} line={line} statement={statement} />
        ))}
      </Account>
      <Panel gap="sm">
        {taxed && <FigureRow label={`${taxLabel(settings)} collected`} amount={statement.tax} />}
        <FigureRow
          label="Unpaid"
          detail={unpaidSales > 0 ? `· ${format.count(unpaidSales, 'sale')}` : undefined}
          amount={statement.unpaid}
        />
        <Note>{`Revenue ${taxed ? `leaves out ${taxLabel(settings, 'midSentence')}, and ` : ''}includes unpaid sales.`}</Note>
      </Panel>
      <Takings range={range} />
    </Column>
  );
}
