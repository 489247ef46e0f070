import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS } from '../../theme';
import { Gradient } from './Gradient';
import { FILL } from './Layout';
import { Heading, Text } from './Text';

export const Banner = ({ isPageTitle, title, text, trailing }) => (
  <Gradient style={styles.banner}>
    <View style={FILL}>
      {isPageTitle ? (
        <Heading level={1} tone="ink">
          {title}
        </Heading>
      ) : (
        <Text variant="heading" tone="ink">
          {title}
        </Text>
      )}
      <Text variant="meta" tone="ink">
        {text}
      </Text>
    </View>
    {trailing}
  </Gradient>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: GUTTER,
    minHeight: 84,
    borderRadius: RADIUS.pill,
  },
});
