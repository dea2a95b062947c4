import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {cleanText, lengthOf, LIMITS} from '../domain/validation/fields';
import type {ErrorKey} from '../i18n/wording';

const PAUSE_MS = 300;

/** Saves a field at each pause, and on leaving it, the screen or the app. */
export function useAutosave(
  field: 'note' | 'location',
  save: (text: string) => Promise<boolean>,
) {
  const {system} = useServices();
  const unsaved = useRef<string | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [error, setError] = useState<ErrorKey>();
  const limit = LIMITS[field];

  async function flush() {
    clearTimeout(timer.current);
    const text = unsaved.current;
    if (text === null || lengthOf(text) > limit) {
      return;
    }
    const saved = await save(cleanText(text));
    if (unsaved.current === text) {
      unsaved.current = saved ? null : text;
      setError(saved ? undefined : 'notSavedYet');
    }
  }

  const onLeave = useEffectEvent(flush);
  useEffect(() => {
    const unsubscribe = system.onBackground(() => onLeave());
    return () => {
      unsubscribe();
      onLeave();
    };
  }, [system]);

  function onChangeText(text: string) {
    unsaved.current = text;
    setError(lengthOf(text) > limit ? `${field}TooLong` : undefined);
    clearTimeout(timer.current);
    timer.current = setTimeout(flush, PAUSE_MS);
  }

  return {onChangeText, onBlur: flush, error, limit};
}
