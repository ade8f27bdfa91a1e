import { renderHook } from '@testing-library/react-native';
import { resizeWindow } from '@/components/testing/renderScreen';
import { useLayout } from './useLayout';

test.each([
  [320, 568, { tablet: false, wide: false, columns: 2, narrow: true }],
  [844, 390, { tablet: false, wide: false, columns: 2, short: true }],
  [599, 960, { tablet: false, wide: false, columns: 2 }],
  [600, 960, { tablet: true, wide: false, columns: 4 }],
  [999, 700, { tablet: true, wide: false, columns: 4 }],
  [1000, 700, { tablet: true, wide: true, columns: 4 }],
  [1200, 500, { tablet: false, wide: false, columns: 2 }],
])('a window of %i by %i', (width, height, expected) => {
  const { result } = renderHook(useLayout);
  resizeWindow({ width, height });
  expect(result.current).toMatchObject(expected);
});

test('a keyboard does not turn a tablet into a phone', () => {
  const { result } = renderHook(useLayout);
  resizeWindow({ width: 1180, height: 820 });
  resizeWindow({ width: 1180, height: 420 });
  expect(result.current).toMatchObject({ wide: true, short: true });
});

test("notices the system's larger text", () => {
  const { result } = renderHook(useLayout);
  resizeWindow({ width: 390, height: 844, fontScale: 2 });
  expect(result.current.largeText).toBe(true);
});
