import { Text } from './Text';
import { Tile } from './Tile';

const HUES = ['amber', 'blue', 'purple', 'green', 'red'];

function initialsOf(name) {
  const letters = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return (letters[0] + (letters.length > 1 ? letters.at(-1) : '')).toUpperCase();
}

const hueOf = (name) =>
  HUES[Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0) % HUES.length];

export function Avatar({ name, size = 44 }) {
  const hue = hueOf(name);
  return (
    <Tile size={size} fill={`${hue}Fill`}>
      <Text variant={size > 50 ? 'title' : 'label'} tone={hue} maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </Tile>
  );
}
