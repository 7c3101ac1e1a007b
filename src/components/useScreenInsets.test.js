import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useScreenInsets } from './useScreenInsets';

const INSETS = { top: 24, right: 30, bottom: 20, left: 30 };

function InsetsProvider({ children }) {
  return <SafeAreaInsetsContext.Provider value={INSETS}>{children}</SafeAreaInsetsContext.Provider>;
}

test.each([
  ['bottom', { width: 820, height: 1180 }],
  ['left', { width: 1180, height: 820 }],
])('a tab screen leaves only the %s inset to the tabs at %j', (edge, size) => {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  const { result } = renderHook(() => useScreenInsets(true), { wrapper: InsetsProvider });
  expect(result.current).toEqual({ ...INSETS, [edge]: 0 });
});
