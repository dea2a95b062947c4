import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {LIMITS} from '../domain/validation/fields';
import type {ErrorKey} from '../i18n/wording';
import {useWording} from './useStore';

/** An error's text, which a screen reader also speaks as it appears. */
export function useSpokenError(error: ErrorKey | null) {
  const {t} = useWording();
  const text = error && t(`errors.${error}`, LIMITS);
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  return text;
}
