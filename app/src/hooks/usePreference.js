import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { preferencesChanged } from '../store/preferences';

/** Like useState, but shared across screens and remembered on this device until sign-out. */
export function usePreference(name, initial) {
  const dispatch = useDispatch();
  const value = useSelector(state => state.preferences[name]);
  return [value ?? initial, useCallback(next => dispatch(preferencesChanged({ [name]: next })), [dispatch, name])];
}
