import { useAtom, useAtomValue } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SceneMap, TabBar, TabView, type TabDescriptor } from 'react-native-tab-view';
import { CommunityScreen } from '../features/community/CommunityScreen.tsx';
import { LibraryScreen } from '../features/library/LibraryScreen.tsx';
import { ProgressScreen } from '../features/progress/ProgressScreen.tsx';
import { TodayScreen } from '../features/today/TodayScreen.tsx';
import { isTabSwipeLockedAtom, navigationAtom } from '../navigation/navigationAtoms.ts';
import type { TabName } from '../navigation/route.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';
import { useColors } from '../ui/theme.ts';
import { CONTROL_HEIGHT, SPACING } from '../ui/tokens.ts';

type Tab = { key: TabName; title: string; glyph: LucideIcon };

const TABS: Tab[] = [
  { key: 'today', title: 'Today', glyph: Timer },
  { key: 'library', title: 'Library', glyph: Dumbbell },
  { key: 'progress', title: 'Progress', glyph: ChartColumn },
  { key: 'community', title: 'Community', glyph: Users },
];

const renderScene = SceneMap({
  today: TodayScreen,
  library: LibraryScreen,
  progress: ProgressScreen,
  community: CommunityScreen,
});

const TAB_OPTIONS: TabDescriptor<Tab> = {
  icon: ({ route, focused }) => <Icon icon={route.glyph} color={focused ? 'accent' : 'muted'} />,
  label: ({ route, focused }) => (
    <AppText variant="caption" color={focused ? 'accent' : 'muted'} maxFontSizeMultiplier={1.15}>
      {route.title}
    </AppText>
  ),
};

export function MainTabs(): ReactElement {
  const colors = useColors();
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [{ tabName }, setNavigation] = useAtom(navigationAtom);
  const isSwipeLocked = useAtomValue(isTabSwipeLockedAtom);
  return (
    <TabView
      lazy
      tabBarPosition="bottom"
      animationEnabled={false}
      swipeEnabled={!isSwipeLocked}
      initialLayout={{ width }}
      navigationState={{ routes: TABS, index: TABS.findIndex(({ key }) => key === tabName) }}
      onIndexChange={(tabIndex) =>
        setNavigation((navigation) => ({ ...navigation, tabName: TABS[tabIndex]?.key ?? tabName }))
      }
      renderScene={renderScene}
      commonOptions={TAB_OPTIONS}
      style={{ backgroundColor: colors.background }}
      renderTabBar={(tabBarProps) => (
        <TabBar
          {...tabBarProps}
          pressColor={colors.raised}
          pressOpacity={0.65}
          indicatorStyle={{ top: 0, backgroundColor: colors.accent }}
          tabStyle={{ minHeight: CONTROL_HEIGHT, padding: 0, paddingTop: SPACING.tiny }}
          style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}
        />
      )}
    />
  );
}
