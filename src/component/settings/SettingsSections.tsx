import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { invoiceNumber } from '../../api/business/invoiceNumber';
import { CURRENCY_LOCKED, isCurrencyLocked } from '../../api/settings/currency';
import type { SettingsFields, SettingsInput } from '../../api/settings/saveSettings';
import { useRead } from '../books/books';
import { FormNumber, FormText } from '../form/form';
import type { IconName } from '../ui/Icon';
import { Key } from '../ui/Key';
import { Cells, Column, Divider, Panel, Section } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ContactFields } from '../customer/ContactFields';
import { CurrencyField } from './CurrencyField';
import { TaxIncludedToggle } from './TaxIncludedToggle';

export interface SectionProps {
  control: Control<SettingsInput, unknown, SettingsFields>;
}

const CODE = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function BusinessSection({ control }: SectionProps): ReactElement {
  return (
    <Section title="Business">
      <Panel>
        <FormText control={control} name="name" label="Business name" autoCapitalize="words" />
        <ContactFields control={control} />
        <FormText
          control={control}
          name="taxNumber"
          label="Tax number"
          hint="These details head your invoices."
          {...CODE}
        />
      </Panel>
    </Section>
  );
}

export function TaxSection({ control }: SectionProps): ReactElement {
  const locked = useRead(['currencyLocked'], isCurrencyLocked).data;
  // A code typed before the lock came down must stay open to correction.
  const changed = useFormState({ control, name: 'currency' }).dirtyFields.currency;
  return (
    <Section title="Currency and tax">
      <Panel>
        <Column gap="xs">
          <CurrencyField
            control={control}
            name="currency"
            locked={locked && !changed ? CURRENCY_LOCKED : undefined}
          />
          {changed && !locked && (
            <Text variant="caption" color="muted">
              Prices and costs keep their numbers. Nothing is converted.
            </Text>
          )}
        </Column>
        <FormNumber
          control={control}
          name="taxRate"
          kind="rate"
          label="Tax rate"
          hint="For new sales. Past sales keep their tax."
        />
        <Divider />
        <TaxIncludedToggle control={control} name="pricesIncludeTax" />
      </Panel>
    </Section>
  );
}

export function InvoiceSection({ control }: SectionProps): ReactElement {
  const [prefix, next] = useWatch({ control, name: ['invoicePrefix', 'nextInvoiceNo'] });
  const valid = typeof next === 'number' && next > 0;
  return (
    <Section title="Invoices">
      <Panel>
        <FormText control={control} name="invoicePrefix" label="Invoice prefix" {...CODE} />
        <FormNumber
          control={control}
          name="nextInvoiceNo"
          kind="count"
          label="Next invoice number"
          placeholder=""
          hint={valid ? `The next sale will be ${invoiceNumber(prefix.trim(), next)}` : undefined}
        />
        <FormText
          control={control}
          name="invoiceFooter"
          label="Invoice footer"
          hint="How to pay you: bank details, terms or a thank-you."
          multiline
        />
      </Panel>
    </Section>
  );
}

export function DataSection(): ReactElement {
  const { navigate } = useNavigation();
  const link = (
    route: 'Import' | 'Export' | 'Categories' | 'Privacy',
    label: string,
    icon: IconName,
  ) => <Key label={label} icon={icon} shape="stacked" onPress={() => navigate(route)} />;
  return (
    <Section title="Your data">
      <Cells>
        {link('Import', 'Import items', 'file-upload-outline')}
        {link('Export', 'Export CSV', 'file-download-outline')}
      </Cells>
      <Cells>
        {link('Categories', 'Expense categories', 'shape-outline')}
        {link('Privacy', 'Privacy', 'shield-lock-outline')}
      </Cells>
    </Section>
  );
}
