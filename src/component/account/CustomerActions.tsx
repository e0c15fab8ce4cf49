import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { deleteCustomer } from '../../api/customer/customers';
import { customerLabel } from '../../api/customer/label';
import { isOnOpenCart } from '../../api/till/openCart';
import type { CustomerDetail } from '../../api/customer/findCustomers';
import { useAsk } from '../screen/ask';
import { useFormat } from '../books/business';
import { HeaderKey } from '../ui/HeaderKey';
import { Key } from '../ui/Key';
import { useClose } from '../screen/pane';
import { useToast } from '../screen/toast';
import { useSave } from '../form/useSave';

export function CustomerActions({ customer }: { customer: CustomerDetail }): ReactElement {
  const { id, name, balance } = customer;
  const { navigate } = useNavigation();
  const format = useFormat();
  const ask = useAsk();
  const toast = useToast();
  const close = useClose();
  const { save } = useSave();

  const remove = () =>
    save(async books => {
      const paragraphs = [
        balance > 0 &&
          `They still owe you ${format.money(balance)}. That stays in what you are owed, with no name.`,
        balance < 0 &&
          `You owe them ${format.money(-balance)} in credit. Pay it back first, since it can't be used afterwards.`,
        `The name, contact details and notes of ${name} are wiped. This can't be undone.`,
        `Their sales stay, under "${customerLabel('')}". Invoices already issued keep their copy of the details.`,
        (await isOnOpenCart(books, id)) && 'They are also taken off the sale you have open.',
      ];
      const answer = await ask({
        title: 'Delete this customer?',
        text: paragraphs.filter(Boolean).join('\n\n'),
        answers: [{ label: 'Delete', tone: 'danger' }],
      });
      if (answer) {
        await deleteCustomer(books, id);
        toast('Customer deleted');
        close();
      }
    });

  return (
    <>
      <HeaderKey
        label="Edit"
        icon="pencil-outline"
        onPress={() => navigate('CustomerEdit', { id })}
      />
      <Key label="Delete" icon="trash-can-outline" tone="danger" shape="icon" onPress={remove} />
    </>
  );
}
