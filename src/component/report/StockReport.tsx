import type { ReactElement } from 'react';
import { getStockReport } from '../../api/report/report';
import type { DayRange } from '../../api/value/day';
import { useRead } from '../books/books';
import { useFormat, useToday } from '../books/business';
import { FigureRow } from '../ui/Figure';
import { Column } from '../ui/Layout';
import { Loaded } from '../ui/Loaded';
import { REASON_LABELS } from '../ui/reasonLabels';
import { Text } from '../ui/Text';
import { Account, Note, Part, Total } from './Account';

/** How stock went from its opening to its closing value. The losses by item are listed below it. */
export function StockReport({ range }: { range: DayRange }): ReactElement {
  const format = useFormat();
  const [lastDay] = [range.to, useToday()].sort();
  const query = useRead(['stockReport', range], books => getStockReport(books, range));
  return (
    <Loaded query={query}>
      {({ ledgerStart, opening, entered, sold, lost, correction, closing, reasons }) => (
        <Column gap="md">
          <Account title="Stock value">
            {opening !== null && (
              <>
                <FigureRow label="Opening stock" amount={opening} />
                <FigureRow label="Stock entered" amount={entered} />
                <FigureRow label="Stock sold" amount={sold} />
              </>
            )}
            <FigureRow label="Stock lost" amount={lost} />
            {reasons.map(({ reason, amount }) => (
              <Part key={reason} label={REASON_LABELS[reason]} amount={amount} />
            ))}
            {correction !== 0 && <FigureRow label="Corrections" amount={correction} />}
            {closing !== null && (
              <Total label="Closing stock" detail={`· ${format.day(lastDay)}`} amount={closing} />
            )}
            <Note>
              {opening === null && ledgerStart
                ? `Stock values are kept from the end of ${format.day(ledgerStart)}, when your books were upgraded.`
                : 'At cost. Unlike inventory value, it counts archived and oversold items.'}
            </Note>
          </Account>
          {reasons.length > 0 && (
            <Text variant="heading" role="heading" aria-level={2}>
              Losses by item
            </Text>
          )}
        </Column>
      )}
    </Loaded>
  );
}
