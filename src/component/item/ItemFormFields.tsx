import type { ReactElement, ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { ItemFields, ItemInput } from '../../api/item/item';
import { cartTotals } from '../../api/sale/cart';
import { orZero } from '../../api/value/entry';
import { ONE } from '../../api/value/units';
import { useFormat, useSettings } from '../common/business';
import { FormNumber, FormText, FormToggle } from '../common/form';
import { Cells, Panel } from '../common/Layout';
import { ScanBarcodeKey } from '../scanner/ScanBarcodeKey';

interface Props {
  control: Control<ItemInput, unknown, ItemFields>;
  /** The stored quantity, which is cleared if tracking is turned off. */
  stock: number;
  /** Shown under the quantity. */
  stockKeys?: ReactNode;
  onScan: (barcode: string) => void;
}

export function ItemFormFields({ control, stock, stockKeys, onScan }: Props): ReactElement {
  const [tracked, unit, cost, price] = useWatch({
    control,
    name: ['tracked', 'unit', 'unitCost', 'salePrice'],
  });
  const format = useFormat();
  const settings = useSettings();
  const lines = [{ quantity: ONE, unitPrice: price, unitCost: orZero(cost) }];
  const { profit } = cartTotals({ lines, discount: null, taxed: true }, settings);
  const [priceHint, lossHint] = settings.pricesIncludeTax
    ? ['With tax', 'After tax, less than it costs']
    : [undefined, 'Less than it costs'];
  const untrackedHint =
    stock === 0
      ? 'A service has no stock, warnings or inventory value.'
      : `Saving clears the ${format.quantity(stock, unit)} in stock.`;
  const code = { autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <>
      <Panel>
        <FormText control={control} name="name" label="Name" />
        <Cells>
          <FormNumber
            control={control}
            name="salePrice"
            kind="money"
            label="Sale price"
            hint={typeof price === 'number' && profit < 0 ? lossHint : priceHint}
          />
          <FormNumber control={control} name="unitCost" kind="money" label="Unit cost" />
        </Cells>
        <FormText
          control={control}
          name="unit"
          label="Sold by"
          placeholder="Each, or a unit such as kg or h"
          {...code}
        />
      </Panel>
      <Panel>
        <FormToggle
          control={control}
          name="tracked"
          label="Track stock"
          hint={tracked ? 'Turn off for a service.' : untrackedHint}
        />
        {tracked && (
          <Cells>
            <FormNumber
              control={control}
              name="quantity"
              kind="quantity"
              label="Quantity"
              suffix={unit}
            />
            <FormNumber
              control={control}
              name="lowStockThreshold"
              kind="quantity"
              label="Low-stock threshold"
              suffix={unit}
              hint="0 means no alert"
            />
          </Cells>
        )}
        {tracked && stockKeys}
      </Panel>
      <Panel>
        <FormText control={control} name="sku" label="SKU" {...code} />
        <FormText
          control={control}
          name="barcode"
          label="Barcode"
          action={<ScanBarcodeKey onCode={onScan} />}
          {...code}
        />
        <FormText control={control} name="notes" label="Notes" multiline />
      </Panel>
    </>
  );
}
