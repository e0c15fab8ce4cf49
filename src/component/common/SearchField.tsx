import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { InputRef } from './Field';
import { Icon } from './Icon';
import { Key } from './Key';
import { Row } from './Layout';
import { radius, space, TARGET, themed, typography, useColors } from './theme';

// Phones read the first, and react-native-web the second.
const KEEP_FOCUS = { submitBehavior: 'submit', blurOnSubmit: false } as const;

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
  /** Enter, which a Bluetooth scanner sends after each code. The field keeps the focus. */
  onEnter?: (value: string) => void;
  /** Takes the focus at once for a scanner, without raising the on-screen keyboard. */
  listening?: boolean;
  /** A key beside the field. */
  action?: ReactNode;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  onEnter,
  listening = false,
  action,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef<InputRef>(null);
  const [tapped, setTapped] = useState(!listening);
  return (
    <Row>
      <Row fill gap="xs" style={styles.box}>
        <Icon name="magnify" color={colors.muted} />
        <TextInput
          ref={input}
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={({ nativeEvent }) => onEnter?.(nativeEvent.text)}
          {...KEEP_FOCUS}
          autoFocus={listening}
          showSoftInputOnFocus={tapped}
          onTouchStart={() => setTapped(true)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {value !== '' && (
          <Key
            label="Clear search"
            icon="close"
            shape="icon"
            tone="quiet"
            onPress={() => {
              onChange('');
              input.current?.focus();
            }}
          />
        )}
      </Row>
      {action}
    </Row>
  );
}

const useStyles = themed(colors => ({
  box: {
    paddingLeft: space.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.xs,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
