import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { daySummary, differenceText } from '../../api/payment/daySummary';
import {
  changeSinceCount,
  closeDay,
  closeDaySchema,
  getDrawer,
  keepFloat,
  reopenDay,
  type CashUp,
  type Drawer,
} from '../../api/payment/drawer';
import { isDay, type Day } from '../../api/value/day';
import { orZero } from '../../api/value/entry';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useFormat, useSettings, useToday } from '../books/business';
import { useMoment } from '../date/useMoment';
import { FormNumber } from '../form/form';
import { useSave } from '../form/useSave';
import { useSend } from '../invoice/useSend';
import { useAsk } from '../screen/ask';
import { useLeaveGuard } from '../screen/leaving';
import { RecordScreen } from '../screen/RecordScreen';
import { Screen } from '../screen/Screen';
import { Badge } from '../ui/Badge';
import { Figure, FigureRow } from '../ui/Figure';
import { Key } from '../ui/Key';
import { Cells, Column, Display, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { DayDetails } from './DayDetails';
import { useMethods } from './useMethods';
import { useRequestId } from './useRequestId';

const TITLE = 'Close the day';
const formSchema = closeDaySchema.pick({ float: true, counted: true });

interface Props {
  drawer: Drawer;
  onDay: (day: Day) => void;
}

function Count({ drawer, onDay }: Props) {
  const { day, closed, added } = drawer;
  const format = useFormat();
  const requestId = useRequestId();
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { float: drawer.float || null, counted: closed?.counted ?? null },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const [float, counted] = useWatch({ control, name: ['float', 'counted'] });
  useLeaveGuard(!!form.formState.dirtyFields.counted);
  const { save, saving } = useSave(form);
  const expected = orZero(float) + added;
  const over = typeof counted === 'number' ? counted - expected : null;

  // A float typed in the morning must still be there in the evening.
  const remember = useSave().save;
  const rememberFloat = useEffectEvent(() => {
    const typed = formSchema.shape.float.safeParse(float).data;
    if (
      !closed &&
      typed !== undefined &&
      typed !== drawer.float &&
      form.getFieldState('float').isDirty
    ) {
      remember(books => keepFloat(books, day, typed));
    }
  });
  useEffect(() => rememberFloat(), [float, drawer.float]);

  const submit = form.handleSubmit(values =>
    save(async books => {
      await closeDay(books, { ...values, id: await requestId(), day });
    }),
  );
  return (
    <Screen
      title={TITLE}
      footer={<Key label="Save" tone="main" shape="large" busy={saving} onPress={submit} />}
    >
      <Display>
        <Figure
          label="Expected cash"
          detail={`· ${format.day(day)}`}
          amount={expected}
          variant="hero"
          onDisplay
        />
      </Display>
      <Cells>
        <FormNumber control={control} name="float" label="Opening float" kind="money" />
        <FormNumber
          control={control}
          name="counted"
          label="Counted cash"
          kind="money"
          placeholder=""
        />
      </Cells>
      {over !== null && (
        <Notice
          tone={over === 0 ? 'good' : 'neutral'}
          icon={over === 0 ? 'check' : 'scale-unbalanced'}
          text={
            over === 0
              ? 'The drawer is exact.'
              : `${differenceText(over, format)}. Saved, that ${over < 0 ? 'comes off' : 'adds to'} your profit.`
          }
        />
      )}
      <DayDetails drawer={drawer} onDay={onDay} />
    </Screen>
  );
}

function Closed({
  drawer,
  onDay,
  count,
  onRecount,
}: Props & { count: CashUp; onRecount: () => void }) {
  const format = useFormat();
  const moment = useMoment();
  const { name } = useSettings();
  const { labelOf } = useMethods();
  const send = useSend();
  const ask = useAsk();
  const { save } = useSave();
  const over = count.counted - count.expected;
  const since = changeSinceCount(drawer);
  const share = () =>
    send(({ device }) =>
      device.shareText({
        title: `Takings, ${format.day(count.day)}`,
        text: daySummary(drawer, name, format, labelOf),
      }),
    );
  const remove = async () => {
    const answer = await ask({
      title: 'Remove this count?',
      text: `The day is open again${over === 0 ? '' : ', and its difference leaves your profit'}.`,
      answers: [{ label: 'Remove', tone: 'danger' }],
    });
    if (answer) {
      await save(books => reopenDay(books, count.day));
    }
  };
  return (
    <Screen
      title={TITLE}
      footer={
        <Key
          label="Share summary"
          icon="share-variant-outline"
          tone="main"
          shape="large"
          onPress={share}
        />
      }
    >
      <Display gap="xs">
        <Row>
          <Column fill>
            <Figure
              label="Counted cash"
              detail={`· ${format.day(count.day)}`}
              amount={count.counted}
              variant="hero"
              onDisplay
            />
          </Column>
          <Badge label="Closed" tone="good" />
        </Row>
        <FigureRow label="Expected cash" amount={count.expected} onDisplay />
        <FigureRow
          label={over === 0 ? 'Difference' : over < 0 ? 'Shortage' : 'Surplus'}
          amount={over}
          variant="strong"
          onDisplay
        />
        <Text variant="caption" color="glowMuted">
          Opening float {format.money(count.float)} · Counted {moment(count.createdAt)}
        </Text>
      </Display>
      {since !== 0 && (
        <Notice
          tone="warning"
          text={`Entries since this count change the cash expected to ${format.money(count.expected + since)}. Count again, or save the same count if that cash was already in it.`}
        />
      )}
      <Cells>
        <Key
          label="Count again"
          tone={since === 0 ? 'plain' : 'warning'}
          shape="small"
          onPress={onRecount}
        />
        <Key label="Remove count" tone="danger" shape="small" onPress={remove} />
      </Cells>
      <DayDetails drawer={drawer} onDay={onDay} />
    </Screen>
  );
}

function DayView(props: Props) {
  const { closed } = props.drawer;
  // A count that is saved again is a new one, which ends the recount.
  const [recounting, setRecounting] = useState<string>();
  return closed && closed.uuid !== recounting ? (
    <Closed {...props} count={closed} onRecount={() => setRecounting(closed.uuid)} />
  ) : (
    <Count {...props} />
  );
}

export function CloseDayScreen({ navigation, route }: ScreenProps<'CloseDay'>): ReactElement {
  // A count that runs past midnight is still the count of the day that it began on.
  const [openedOn] = useState(useToday());
  const asked = route.params?.day;
  const day = asked && isDay(asked) ? asked : openedOn;
  const query = useRead(['drawer', day], books => getDrawer(books, day));
  return (
    <RecordScreen noun="Day" query={query}>
      {drawer => (
        <DayView key={drawer.day} drawer={drawer} onDay={to => navigation.setParams({ day: to })} />
      )}
    </RecordScreen>
  );
}
