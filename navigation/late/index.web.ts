import { observable, runInAction } from 'mobx';
import { loadLanguage } from '../../services/language';
import type { LateParts } from './types';

// A browser's gestures need no root, and importing one would bring the whole library into the first script.
export { Fragment as GestureRoot } from 'react';

async function load(): Promise<void> {
  runInAction(() => (late.hasFailed = false));
  try {
    const [screens] = await Promise.all([import('./screens'), loadLanguage()]);
    runInAction(() => (late.screens = screens));
  } catch (error) {
    console.warn(error);
    runInAction(() => (late.hasFailed = true));
  }
}

export const late = observable<LateParts>({ screens: null, hasFailed: false, load }, {}, { deep: false });
