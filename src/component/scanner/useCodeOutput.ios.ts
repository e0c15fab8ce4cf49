import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { CodeListener } from './useCodeOutput';

// Apple reads UPC-A as EAN-13. A new array would rebuild the native output on each render.
const TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e', 'code-128', 'qr'];
const QUIET_MS = 200;

/** Apple's own decoder, which reports to nobody. */
export function useCodeOutput(listener: CodeListener): CameraOutput {
  const latest = useRef(listener);
  useEffect(() => {
    latest.current = listener;
  });
  const heard = useRef(false);

  // It is silent while no code is in view. Without empty frames, a code could never count again.
  useEffect(() => {
    const timer = setInterval(() => {
      if (!heard.current && AppState.currentState !== 'background') {
        latest.current.onFrame([]);
      }
      heard.current = false;
    }, QUIET_MS);
    return () => clearInterval(timer);
  }, []);

  const onObjectsScanned = useCallback((objects: ScannedObject[]) => {
    heard.current = true;
    latest.current.onAlive();
    latest.current.onFrame(objects.filter(isScannedCode).flatMap(code => code.value ?? []));
  }, []);
  return useObjectOutput({ types: TYPES, onObjectsScanned });
}
