import type { ReactElement, ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { ItemFields, ItemInput } from '../../api/item/item';
import { useFormat } from '../books/business';
import { FormNumber, FormText, FormToggle } from '../form/form';
import { Cells, Panel } from '../ui/Layout';
import { ScanBarcodeKey } from '../scanner/ScanBarcodeKey';
import { PriceFields } from './PriceFields';
import { quantityWidth } from './quantityWidth';

interface Props {
  control: Control<ItemInput, unknown, ItemFields>;
  isNew: boolean;
  /** The stored quantity, which is cleared if tracking is turned off. */
  stock: number;
  /** Shown under the quantity. */
  stockKeys?: ReactNode;
  onScan: (barcode: string) => void;
}

export function ItemFormFields({ control, isNew, stock, stockKeys, onScan }: Props): ReactElement {
  const [tracked, typedUnit] = useWatch({ control, name: ['tracked', 'unit'] });
  const unit = typedUnit.trim();
  const format = useFormat();
  const untrackedHint =
    stock === 0
      ? 'A service has no stock, warnings or inventory value.'
      : `Saving clears the ${format.quantity(stock, unit)} in stock.`;
  const code = { autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <>
      <Panel>
        <FormText control={control} name="name" label="Name" autoFocus={isNew} />
        <FormText
          control={control}
          name="unit"
          label="Sold by"
          placeholder="Each"
          hint="Blank for each, or a unit such as kg or h"
          {...code}
        />
        <PriceFields control={control} unit={unit} />
      </Panel>
      <Panel>
        <FormToggle
          control={control}
          name="tracked"
          label="Track stock"
          hint={tracked ? 'Turn off for a service.' : untrackedHint}
        />
        {tracked && (
          <Cells min={quantityWidth(unit)}>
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
