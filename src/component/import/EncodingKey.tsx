import { useState, type ReactElement } from 'react';
import { DEFAULT_ENCODING, ENCODINGS } from '../../api/import/encodings';
import { Key } from '../ui/Key';
import { Column } from '../ui/Layout';
import { Screen } from '../screen/Screen';
import { Sheet } from '../screen/Sheet';
import { Text } from '../ui/Text';

interface Props {
  encoding: string;
  onChange: (encoding: string) => void;
}

export function EncodingKey({ encoding, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const current = ENCODINGS.find(({ value }) => value === encoding)?.label ?? encoding;
  return (
    <>
      <Key
        label={encoding === DEFAULT_ENCODING ? 'Encoding' : current}
        name={`Encoding: ${current}`}
        icon="translate"
        shape="small"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet label="Encoding" onClose={() => setOpen(false)}>
          <Screen title="Encoding">
            <Text color="muted">
              Choose the language that the file was saved in, then check the names in the preview.
            </Text>
            <Column gap="xs" role="group" aria-label="Encoding">
              {ENCODINGS.map(({ value, label }) => (
                <Key
                  key={value}
                  label={label}
                  selected={value === encoding}
                  onPress={() => {
                    setOpen(false);
                    onChange(value);
                  }}
                />
              ))}
            </Column>
          </Screen>
        </Sheet>
      )}
    </>
  );
}
