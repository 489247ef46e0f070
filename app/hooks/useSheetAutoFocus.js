import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const WINDOW_READY_MS = 150;

/** Props that open the keyboard with a sheet. Android ignores focus until the modal is up. */
export function useSheetAutoFocus() {
  const ref = useRef(null);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timer = setTimeout(() => ref.current?.focus(), WINDOW_READY_MS);
    return () => clearTimeout(timer);
  }, []);
  return { ref, autoFocus: Platform.OS !== 'android' };
}
