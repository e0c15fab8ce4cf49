import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  addPaymentMethod,
  methodSchema,
  removePaymentMethod,
  renamePaymentMethod,
  type Method,
} from '../../api/payment/methods';
import { FormText } from '../form/form';
import { useSave } from '../form/useSave';
import { useAsk } from '../screen/ask';
import { useLeaveGuard } from '../screen/leaving';
import { Screen } from '../screen/Screen';
import { Sheet } from '../screen/Sheet';
import { Key } from '../ui/Key';
import { Panel, Section } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useMethods } from './useMethods';

const TITLE = 'Payment method';

function MethodForm({ method }: { method?: Method }) {
  const ask = useAsk();
  const form = useForm({
    resolver: zodResolver(methodSchema),
    defaultValues: { name: method?.label ?? '' },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { save, saving } = useSave(form);
  const submit = form.handleSubmit(values =>
    save(async books => {
      await (method
        ? renamePaymentMethod(books, method.id, values)
        : addPaymentMethod(books, values));
      leave();
    }),
  );
  const remove = async ({ id, label }: Method) => {
    const answer = await ask({
      title: `Remove ${label}?`,
      text: 'It is no longer offered. What it has taken stays in your figures, under its name.',
      answers: [{ label: 'Remove', tone: 'danger' }],
    });
    if (answer && (await save(books => removePaymentMethod(books, id)))) {
      leave();
    }
  };
  return (
    <Screen
      title={TITLE}
      footer={<Key label="Save" tone="main" shape="large" busy={saving} onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="name"
        label="Name"
        placeholder="Mobile money"
        hint={method && 'Earlier payments take the new name too.'}
        autoFocus={!method}
        onSubmitEditing={() => submit()}
      />
      {method && (
        <Key label="Remove" icon="trash-can-outline" tone="danger" onPress={() => remove(method)} />
      )}
    </Screen>
  );
}

/** For Settings. Each change is saved by itself. */
export function PaymentMethodsSection(): ReactElement {
  const own = useMethods().methods.filter(method => method.own);
  const [open, setOpen] = useState<{ method?: Method }>();
  return (
    <Section title="Payment methods">
      <Panel gap="sm">
        <Text color="muted">
          Cash, Card, Transfer and Other are always there. Name your own, such as mobile money.
        </Text>
        {own.map(method => (
          <Key
            key={method.id}
            label={method.label}
            name={`Edit ${method.label}`}
            icon="pencil-outline"
            onPress={() => setOpen({ method })}
          />
        ))}
        <Key label="Add payment method" icon="plus" onPress={() => setOpen({})} />
      </Panel>
      {open && (
        <Sheet label={TITLE} onClose={() => setOpen(undefined)}>
          <MethodForm {...open} />
        </Sheet>
      )}
    </Section>
  );
}
