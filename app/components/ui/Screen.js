import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GAP, GUTTER, useColors } from '../../theme';
import { OfflineBar } from '../sync/OfflineBar';
import { UndoBar } from '../sync/UndoBar';
import { FILL } from './Layout';

/** A page that stays clear of the system's bars and the keyboard, with `footer` pinned below. */
export function Screen({ header, footer, floating, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const frame = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabs ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[FILL, { backgroundColor: colors.page }]}>
      <View style={[FILL, frame]}>
        <OfflineBar />
        <View style={[FILL, COLUMN]}>
          {header}
          <View style={FILL}>
            {children}
            <View style={styles.overlay}>
              {floating}
              <UndoBar />
            </View>
          </View>
          {footer}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

export function Footer({ children }) {
  return <View style={[styles.footer, { borderTopColor: useColors().border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingTop: 8, gap: GAP, flexGrow: 1 },
  // A gap would throw off a virtualized list's measurements, so its rows carry margins.
  listContent: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 96, flexGrow: 1 },
  // In a flex column, a browser lays out every row again when one of them changes.
  rows: Platform.select({ web: { display: 'block' }, default: {} }),
  overlay: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  footer: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: 8, borderTopWidth: 1 },
});

export const ScreenScroll = (props) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...props}
  />
);

/** What every full-screen FlatList and SectionList shares. */
export const SCREEN_LIST = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: styles.listContent,
  keyboardDismissMode: Platform.select({ native: 'on-drag' }),
  initialNumToRender: 8,
  windowSize: 5,
};

/** The same for a list whose rows change in place. It cannot centre an empty state. */
export const EDITABLE_LIST = {
  ...SCREEN_LIST,
  contentContainerStyle: [styles.listContent, styles.rows],
};
