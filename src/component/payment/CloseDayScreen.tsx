import { useState, type ReactElement } from 'react';
import { getDrawer } from '../../api/payment/drawer';
import { isDay, type Day } from '../../api/value/day';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useToday } from '../books/business';
import { RecordScreen } from '../screen/RecordScreen';
import { ClosedDay } from './ClosedDay';
import { DayCount } from './DayCount';

export function CloseDayScreen({ navigation, route }: ScreenProps<'CloseDay'>): ReactElement {
  // A count that runs past midnight is still the count of the day that it began on.
  const [openedOn] = useState(useToday());
  const asked = route.params?.day;
  const day = asked && isDay(asked) ? asked : openedOn;
  const query = useRead(['drawer', day], books => getDrawer(books, day));
  // The count that is being replaced. Saving makes a new one, which ends the recount.
  const [recounting, setRecounting] = useState<string>();
  const onDay = (to: Day) => navigation.setParams({ day: to });
  return (
    <RecordScreen noun="Day" query={query}>
      {drawer => {
        const { closed } = drawer;
        return closed && closed.uuid !== recounting ? (
          <ClosedDay
            key={drawer.day}
            drawer={drawer}
            onDay={onDay}
            count={closed}
            onRecount={() => setRecounting(closed.uuid)}
          />
        ) : (
          <DayCount drawer={drawer} onDay={onDay} />
        );
      }}
    </RecordScreen>
  );
}
