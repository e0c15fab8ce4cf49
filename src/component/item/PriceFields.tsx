import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { itemSchema, type ItemFields, type ItemInput } from '../../api/item/item';
import { saleTotals } from '../../api/sale/totals';
import { MINOR_UNIT, ONE } from '../../api/value/units';
import { useSettings } from '../books/business';
import { FigureRow } from '../ui/Figure';
import { FormNumber } from '../form/form';
import { Cells } from '../ui/Layout';

interface Props {
  control: Control<ItemInput, unknown, ItemFields>;
  unit: string;
}

const pricesSchema = itemSchema.pick({ salePrice: true, unitCost: true });

/** Price and cost, and what selling one would earn. */
export function PriceFields({ control, unit }: Props): ReactElement {
  const [salePrice, unitCost] = useWatch({ control, name: ['salePrice', 'unitCost'] });
  const settings = useSettings();
  const typed = pricesSchema.safeParse({ salePrice, unitCost }).data;
  const lines = typed
    ? [
        {
          quantity: ONE,
          unitPrice: typed.salePrice,
          unitCost: typed.unitCost,
          taxRate: settings.taxRate,
        },
      ]
    : [];
  const { profit } = saleTotals({
    lines,
    discount: 0,
    pricesIncludeTax: settings.pricesIncludeTax === 1,
  });

  // Ten digits and a currency do not fit half a phone.
  const isLong = typed && Math.max(typed.salePrice, (typed.unitCost ?? 0) / MINOR_UNIT) >= 1e9;
  const per = unit ? `Per ${unit}` : 'Each';
  const tax = settings.pricesIncludeTax ? 'with tax' : 'before tax';
  return (
    <>
      <Cells min={isLong ? 200 : undefined}>
        <FormNumber
          control={control}
          name="salePrice"
          kind="money"
          label="Sale price"
          hint={settings.taxRate > 0 ? `${per}, ${tax}` : per}
        />
        <FormNumber control={control} name="unitCost" kind="cost" label="Unit cost" hint={per} />
      </Cells>
      <FigureRow label={unit ? `Profit per ${unit}` : 'Profit on each'} amount={profit} />
    </>
  );
}
