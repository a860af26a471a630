import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { useBack } from '../navigation/stack';
import { selectedTab, selectTab, type Tab } from '../navigation/tabs';
import { useValue } from '../state/value';
import { joinDetails } from '../ui/format';
import { useWords } from '../ui/language';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { useTheme, useWide } from '../ui/theme';
import { RADIUS, SPACE } from '../ui/tokens';
import { Layer, Loaded } from './Layer';

function useNoCount(): number {
  return 0;
}

function TabButton({ tab, isSelected, isBeside }: { tab: Tab; isSelected: boolean; isBeside: boolean }): ReactElement {
  const theme = useTheme();
  const { icon: Glyph, useCount = useNoCount } = tab;
  const count = useCount();
  const label = joinDetails(useWords(tab.label), count > 0 && String(count));
  const colour = isSelected ? theme.main : theme.quiet;
  const style = isBeside ? [styles.sideTab, isSelected && { backgroundColor: theme.mainWash }] : styles.footTab;
  return (
    <Touch
      role="tab"
      label={label}
      selected={isSelected}
      onPress={() => selectTab(tab.key)}
      style={[style, { minHeight: theme.target }]}
    >
      <Glyph color={colour} size={22} />
      <Text variant={isBeside ? 'body' : 'small'} bold={isSelected} colour={colour} center={!isBeside}>
        {label}
      </Text>
    </Touch>
  );
}

/** A bar at the foot of a phone's screen, and at the side of a wide one. */
export function Tabs({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  const theme = useTheme();
  const isBeside = useWide();
  const selectedKey = useValue(selectedTab);
  const index = Math.max(
    0,
    tabs.findIndex(({ key }) => key === selectedKey),
  );
  const select = (position: number): void => selectTab(tabs[position]?.key ?? '');
  useBack(() => select(0), index > 0);
  return (
    <View style={{ flex: 1, flexDirection: isBeside ? 'row-reverse' : 'column' }}>
      <TabView
        lazy
        swipeEnabled={false}
        animationEnabled={false}
        navigationState={{ index, routes: tabs.map(({ key, load }) => ({ key, load })) }}
        onIndexChange={select}
        renderTabBar={() => null}
        renderScene={({ route }) => (
          <Layer isShown={route.key === tabs[index]?.key}>
            <Loaded load={route.load} />
          </Layer>
        )}
      />
      <View
        role="tablist"
        style={[isBeside ? styles.side : styles.foot, { backgroundColor: theme.card, borderColor: theme.line }]}
      >
        {tabs.map((tab, position) => (
          <TabButton key={tab.key} tab={tab} isSelected={position === index} isBeside={isBeside} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', borderTopWidth: 1 },
  footTab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: SPACE.s, paddingBottom: SPACE.xs },
  side: { width: 230, gap: SPACE.xs, padding: SPACE.m, borderRightWidth: 1 },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
  },
});
