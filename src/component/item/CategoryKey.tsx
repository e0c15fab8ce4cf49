import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCategoryColour } from '../ui/categoryColours';
import { Icon } from '../ui/Icon';
import { Key, type KeyProps } from '../ui/Key';
import { Text } from '../ui/Text';

type Props = Pick<KeyProps, 'label' | 'name' | 'selected' | 'onPress' | 'style'> & {
  colour: number;
};

/** A key in a category's colour. A tick shows that it is down, since its colour cannot. */
export function CategoryKey({ colour, style, ...key }: Props): ReactElement {
  const { ground, ink } = useCategoryColour()(colour);
  return (
    <Key
      {...key}
      shape="small"
      style={[{ backgroundColor: ground }, key.selected && { borderColor: ink }, style]}
    >
      {key.selected && <Icon name="check" size={18} color={ink} />}
      <Text variant="label" numberOfLines={1} style={[styles.label, { color: ink }]}>
        {key.label}
      </Text>
    </Key>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
