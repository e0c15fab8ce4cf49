import { Fragment, type ReactElement } from 'react';
import { taxLabel } from '../../api/business/settings';
import { getTaxReport } from '../../api/report/report';
import type { DayRange } from '../../api/value/day';
import { useRead } from '../books/books';
import { useFormat, useSettings } from '../books/business';
import { FigureRow } from '../ui/Figure';
import { Loaded } from '../ui/Loaded';
import { Account, Note, Part, Total } from './Account';

export function TaxReport({ range }: { range: DayRange }): ReactElement {
  const format = useFormat();
  const settings = useSettings();
  const name = taxLabel(settings);
  const query = useRead(['tax', range], books => getTaxReport(books, range));
  return (
    <Loaded query={query}>
      {tax => (
        <Account title={`${name} by rate`}>
          {tax.rates.map(({ rate, net, returnedNet, returnedTax, ...row }) => {
            const at = `at ${format.rate(rate)}`;
            return (
              <Fragment key={rate}>
                <FigureRow label={`Net sales ${at}`} amount={net} />
                {returnedNet !== 0 && <Part label="After returns of" amount={returnedNet} />}
                {rate > 0 && (
                  <FigureRow label={`${name} ${at}`} amount={row.tax} variant="strong" />
                )}
                {returnedTax !== 0 && <Part label="After returns of" amount={returnedTax} />}
              </Fragment>
            );
          })}
          <Total label={`${name} charged`} amount={tax.charged} />
          {(settings.reclaimsTax === 1 || tax.taxPaid > 0) && (
            <>
              <FigureRow label={`${name} paid`} amount={tax.taxPaid} />
              {tax.paidOnExpenses !== 0 && <Part label="On expenses" amount={tax.paidOnExpenses} />}
              {tax.paidOnDeliveries !== 0 && (
                <Part label="On deliveries" amount={tax.paidOnDeliveries} />
              )}
              <Total
                label="Difference"
                detail={tax.difference < 0 ? '· to reclaim' : '· to pay'}
                amount={tax.difference}
                variant="heading"
              />
            </>
          )}
          <Note>Counted on the day of each sale or return, so unpaid sales are included.</Note>
        </Account>
      )}
    </Loaded>
  );
}
