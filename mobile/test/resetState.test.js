import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setServerResponsive, useConnectionStatus } from '../src/services/connectivity';
import './resetState';

describe('after the changes of an earlier test file', () => {
  beforeAll(() => {
    Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1.5 } });
    setServerResponsive(false);
  });

  it('a test starts on a regular phone', () => {
    expect(Dimensions.get('window')).toMatchObject({ width: 390, fontScale: 1 });
  });

  it('a test starts with each store in its initial state', () => {
    expect(renderHook(useConnectionStatus).result.current).toBe('online');
  });
});
