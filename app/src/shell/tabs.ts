// The five tabs, each named after the screen at the bottom of its stack.

export const tabs = {
  Explore: { icon: 'compass-outline', activeIcon: 'compass' },
  Search: { icon: 'magnify', activeIcon: 'magnify' },
  Create: { icon: 'plus-circle-outline', activeIcon: 'plus-circle' },
  Messages: { icon: 'message-outline', activeIcon: 'message' },
  Me: { icon: 'account-outline', activeIcon: 'account' },
};

export type TabRoot = keyof typeof tabs;

export const tabRoots = Object.keys(tabs) as TabRoot[];
export const isTabRoot = (name: string): name is TabRoot => name in tabs;
export const tabOf = (root: TabRoot) => `${root}Tab`;
export const rootOf = (tab: string) => tabRoots.find((root) => tabOf(root) === tab);
