import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormat } from '../books/business';
import { Labelled } from '../form/Field';
import { Choices } from '../ui/Choices';
import { Key } from '../ui/Key';
import { Column, Panel, Row, Section } from '../ui/Layout';
import type { SectionProps } from './SettingsSections';

const QUARTERS = [1, 4, 7, 10].map(first => [first, first + 1, first + 2]);

export function YearSection({ control }: SectionProps): ReactElement {
  const format = useFormat();
  const { field } = useController({ control, name: 'yearStartMonth' });
  const [choosing, setChoosing] = useState(false);
  const nameOf = (month: number) =>
    format.day(`2001-${String(month).padStart(2, '0')}-01`, 'monthName');
  return (
    <Section title="Your year">
      <Panel>
        <Labelled label="Year starts in" hint="Years and quarters in reports follow it.">
          {choosing ? (
            <Column gap="xs" role="group" aria-label="Year starts in">
              {QUARTERS.map(months => (
                <Row key={months[0]} gap="xs">
                  {months.map(month => (
                    <Key
                      key={month}
                      label={nameOf(month)}
                      shape="small"
                      selected={month === field.value}
                      onPress={() => field.onChange(month)}
                      style={styles.month}
                    />
                  ))}
                </Row>
              ))}
            </Column>
          ) : (
            <Key
              label={nameOf(field.value)}
              name={`Year starts in ${nameOf(field.value)}`}
              icon="calendar-blank-outline"
              onPress={() => setChoosing(true)}
            />
          )}
        </Labelled>
      </Panel>
    </Section>
  );
}

/** The till asks at the first scale label. From then on, the answer can be changed here. */
export function ScaleSection({ control }: SectionProps): ReactElement | null {
  const { field } = useController({ control, name: 'scaleLabels' });
  return (
    field.value && (
      <Section title="Scale labels">
        <Panel>
          <Labelled label="Their barcodes hold">
            <Choices
              label="Scale labels hold"
              choices={[
                { value: 'weight', label: 'Weight' },
                { value: 'price', label: 'Price' },
              ]}
              value={field.value}
              onChange={field.onChange}
            />
          </Labelled>
        </Panel>
      </Section>
    )
  );
}

const styles = StyleSheet.create({ month: { flex: 1 } });
