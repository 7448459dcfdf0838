import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import adding from './en/adding.json';
import app from './en/app.json';
import capture from './en/capture.json';
import notebook from './en/notebook.json';
import sharing from './en/sharing.json';

const en = { ...app, ...notebook, ...capture, ...adding, ...sharing };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows every string as text, so escaping would only put entities into names.
  interpolation: { escapeValue: false },
});

/** For text made outside components, which use `useTranslation`. */
export const { t } = i18n;
