import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  settingsFields,
  settingsSchema,
  updateSettings,
  type SettingsFields,
  type SettingsInput,
} from '../../api/settings/saveSettings';
import { useSettings } from '../books/business';
import { changedValues } from '../form/form';
import { Key } from '../ui/Key';
import { useLeaveGuard } from '../screen/leaving';
import { useWide } from '../screen/pane';
import { Screen } from '../screen/Screen';
import { useToast } from '../screen/toast';
import { useSave } from '../form/useSave';
import { ProSection } from '../pro/ProSection';
import { BackupSection } from '../backup/BackupSection';
import { LogSection } from '../job/LogSection';
import { PaymentMethodsSection } from '../payment/PaymentMethodsSection';
import { Chapters } from './Chapters';
import { NotificationSection } from './NotificationSection';
import { ScaleSection, YearSection } from './ShopSections';
import { BusinessSection, DataSection, InvoiceSection, TaxSection } from './SettingsSections';

export function SettingsScreen(): ReactElement {
  const form = useForm<SettingsInput, unknown, SettingsFields>({
    resolver: zodResolver(settingsSchema),
    // Fields that the owner has not touched follow the books, as after a sale or a restore.
    values: settingsFields(useSettings()),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const toast = useToast();
  const leave = useLeaveGuard(Object.keys(dirtyFields).length > 0);
  const { save, saving } = useSave(form);
  const submit = form.handleSubmit(values =>
    save(async books => {
      await updateSettings(books, changedValues(values, dirtyFields));
      toast('Settings saved');
      leave();
    }),
  );

  const business = (
    <>
      <BusinessSection control={control} />
      <TaxSection control={control} />
      <PaymentMethodsSection />
      <ScaleSection control={control} />
      <YearSection control={control} />
      <NotificationSection control={control} />
    </>
  );
  const data = (
    <>
      <BackupSection />
      <DataSection />
      <LogSection />
    </>
  );
  return (
    <Screen
      title="Settings"
      scroll={false}
      full={useWide()}
      footer={<Key label="Save" tone="main" shape="large" busy={saving} onPress={submit} />}
    >
      <Chapters
        halves={[
          [{ label: 'Business', content: business }],
          [
            { label: 'Invoices', content: <InvoiceSection control={control} /> },
            { label: 'Data', content: data },
            { label: 'Pro', content: <ProSection /> },
          ],
        ]}
      />
    </Screen>
  );
}
