import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { useForegroundStore } from './useForegroundStore';

function setAppState(appState) {
  AppState.currentState = appState;
  act(() => AppState.addEventListener.mock.lastCall[1](appState));
}

test('changes in the background render once, on return to the foreground', () => {
  const store = createStore(() => 0);
  const renderedValues = [];
  renderHook(() => renderedValues.push(useForegroundStore(store)));

  setAppState('background');
  for (const value of [1, 2, 3]) act(() => store.setState(value));
  setAppState('active');

  expect(renderedValues).toEqual([0, 3]);
});
