import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { getExpense, type Expense } from '../../api/expense/findExpenses';
import {
  createExpense,
  deleteExpense,
  expenseSchema,
  updateExpense,
  type ExpenseInput,
} from '../../api/expense/saveExpense';
import type { ScreenProps } from '../../navigation/routes';
import { useAsk } from '../screen/ask';
import { useRead } from '../books/books';
import { useFormat, useToday } from '../books/business';
import { DayField } from '../date/dates';
import { FormNumber, FormText } from '../form/form';
import { Key } from '../ui/Key';
import { useLeaveGuard } from '../screen/leaving';
import { Notice } from '../ui/Notice';
import { RecordScreen } from '../screen/RecordScreen';
import { Screen } from '../screen/Screen';
import { useToast } from '../screen/toast';
import { useSave } from '../form/useSave';
import { CategoryField } from './CategoryField';

function ExpenseForm({ expense }: { expense?: Expense }) {
  const ask = useAsk();
  const toast = useToast();
  const format = useFormat();
  const [openedOn] = useState(useToday());
  const blank: ExpenseInput = { amount: null, categoryId: null, day: openedOn, description: '' };
  const form = useForm({
    resolver: zodResolver(expenseSchema),
    // An untouched category follows the books, as when its expenses move to another.
    values: expense ?? blank,
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const category = useController({ control, name: 'categoryId' });
  const day = useController({ control, name: 'day' });
  const leave = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);
  const { save, saving } = useSave(form);
  // The key can still be tapped while the screen slides away.
  const saved = useRef(false);

  const submit = form.handleSubmit(values =>
    save(async books => {
      if (!saved.current) {
        await (expense ? updateExpense(books, expense.id, values) : createExpense(books, values));
        saved.current = true;
        toast(`${format.money(values.amount)} expense saved`);
        leave();
      }
    }),
  );
  const remove = async ({ id, amount }: Expense) => {
    const answer = await ask({
      title: `Delete this ${format.money(amount)} expense?`,
      text: "It leaves your totals and reports. This can't be undone.",
      answers: [{ label: 'Delete', tone: 'danger' }],
    });
    if (answer && (await save(books => deleteExpense(books, id)))) {
      toast('Expense deleted');
      leave();
    }
  };

  return (
    <Screen
      title={expense ? 'Expense' : 'New expense'}
      footer={<Key label="Save" tone="main" shape="large" busy={saving} onPress={submit} />}
    >
      <FormNumber
        control={control}
        name="amount"
        label="Amount"
        kind="money"
        autoFocus={!expense}
      />
      <CategoryField
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      <DayField
        label="Date"
        value={day.field.value}
        onChange={day.field.onChange}
        error={day.fieldState.error?.message}
      />
      <FormText control={control} name="description" label="Description" placeholder="Optional" />
      <Notice text="Bought stock to sell? Use Receive stock on the item instead. Its cost counts when it sells, so here it would count twice." />
      {expense && (
        <Key
          label="Delete"
          icon="trash-can-outline"
          tone="danger"
          onPress={() => remove(expense)}
        />
      )}
    </Screen>
  );
}

function StoredExpense({ id }: { id: number }) {
  const query = useRead(['expense', id], books => getExpense(books, id));
  return (
    <RecordScreen noun="Expense" query={query}>
      {expense => <ExpenseForm key={expense.id} expense={expense} />}
    </RecordScreen>
  );
}

export function ExpenseEditor({ id }: { id?: number }): ReactElement {
  return id === undefined ? <ExpenseForm /> : <StoredExpense id={id} />;
}

export function ExpenseEditScreen({ route }: ScreenProps<'ExpenseEdit'>): ReactElement {
  return <ExpenseEditor {...route.params} />;
}
