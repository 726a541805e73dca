import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../components/buttons';
import { AppText, Gradient, Icon, Logo } from '../components/common';
import { colors, layout, radii, shadows, sizes, spacing } from '../utils/theme';

const TAB_ICONS = {
  Library: 'library',
  Search: 'search',
  Ask: 'chatbubble-ellipses',
  Notes: 'document-text',
  Updates: 'notifications',
};
const RAISED_TAB = 'Ask';
const ICON_SIZE = 24;
const RAISED_SIZE = 56;
const SIDEBAR_WIDTH = 232;
// Five labels share one line, as in the system's tab bars, which do not scale theirs at all.
const MAX_LABEL_SCALE = 1.2;

/** Five tabs with a raised centre, or a sidebar in a wide window. */
export function TabBar({ state, navigation, isSidebar }) {
  const insets = useSafeAreaInsets();
  const TabItem = isSidebar ? SidebarTab : BottomTab;

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    return (
      <TabItem
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={() => selectTab(route)}
        name={route.name}
        icon={TAB_ICONS[route.name] + (isSelected ? '' : '-outline')}
        color={isSelected ? 'accent' : 'textMuted'}
      />
    );
  });

  if (isSidebar) {
    return (
      <View
        style={[styles.sidebar, { paddingTop: insets.top + spacing.xl, marginLeft: insets.left }]}
      >
        <View style={styles.brand}>
          <Logo size={36} />
          <AppText variant="heading" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            Readback
          </AppText>
        </View>
        <View role="tablist" style={styles.sidebarTabs}>
          {tabs}
        </View>
      </View>
    );
  }
  return (
    <View
      style={[
        styles.bottomBar,
        {
          paddingBottom: Math.max(insets.bottom, spacing.xs),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View role="tablist" style={[layout.content, styles.bottomTabs]}>
        {tabs}
      </View>
    </View>
  );
}

function BottomTab({ name, icon, color, ...pressableProps }) {
  return (
    <Touchable style={styles.bottomTab} {...pressableProps}>
      {name === RAISED_TAB ? (
        <View style={styles.raisedRing}>
          <Gradient name="button" style={styles.raisedDisc}>
            <Icon name={TAB_ICONS[name]} size={ICON_SIZE} color="onButton" />
          </Gradient>
        </View>
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={color} />
      )}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

function SidebarTab({ name, icon, color, ...pressableProps }) {
  const isSelected = pressableProps['aria-selected'];
  return (
    <Touchable
      style={[styles.sidebarTab, isSelected && styles.selectedSidebarTab]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="bodyStrong" color={color}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bottomBar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  bottomTabs: { flexDirection: 'row' },
  bottomTab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  raisedRing: {
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    marginTop: ICON_SIZE - RAISED_SIZE,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    ...shadows.glow,
  },
  raisedDisc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  sidebar: {
    width: SIDEBAR_WIDTH,
    gap: spacing.xxl,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.surface,
  },
  brand: { ...layout.row, gap: spacing.md, paddingHorizontal: spacing.sm },
  sidebarTabs: { gap: spacing.xs },
  sidebarTab: {
    ...layout.row,
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  selectedSidebarTab: { backgroundColor: colors.surfaceRaised },
});
