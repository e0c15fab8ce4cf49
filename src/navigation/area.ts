import type { ComponentType } from 'react';
import { readPeriod, writePeriod } from './periodLink';
import type { Routes, ScreenProps } from './routes';

interface Link {
  path: string;
  parse?: Record<string, (text: string) => unknown>;
  stringify?: Record<string, (value: never) => string>;
}

/** The routes of one part of the app: each one's screen, and its address in the browser. */
export type Area<Own> = {
  [Name in keyof Own & keyof Routes]: {
    link: string | Link;
    screen: ComponentType<ScreenProps<Name>>;
  };
};

export const withId = (path: string, parse: Link['parse'] = {}): Link => ({
  path,
  parse: { ...parse, id: Number },
});

export const withPeriod = (path: string, parse: Link['parse'] = {}): Link => ({
  path,
  parse: { ...parse, period: readPeriod },
  stringify: { period: writePeriod },
});

export const isTrue = (text: string): boolean => text === 'true';
