import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from './Button';
import { Text } from './Text';

const CHARACTERS_PER_LINE = 40;

/** Text that is cut to `lines` when it is clearly longer, with the rest one tap away. */
export function LongText({ text, lines, variant }) {
  const [opened, setOpened] = useState(null);
  const likelyLines = text
    .split('\n')
    .reduce((sum, line) => sum + 1 + Math.floor(line.length / CHARACTERS_PER_LINE), 0);
  const isCut = opened !== text && likelyLines > lines + 1;
  return (
    <View>
      <Text variant={variant} selectable={!isCut} numberOfLines={isCut ? lines : undefined}>
        {text}
      </Text>
      {isCut && <LinkButton title="Show all" onPress={() => setOpened(text)} style={styles.more} />}
    </View>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start', marginVertical: -8 } });
