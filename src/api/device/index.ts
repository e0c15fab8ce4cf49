import { files } from './files';
import { readLocale } from './locale';
import { notifications } from './notifications';
import { pdf } from './pdf';
import { store } from './store';
import type { Device } from './types';

export function createDevice(): Device {
  return { locale: readLocale(), files, notifications, pdf, store };
}
