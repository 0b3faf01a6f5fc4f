import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { kitStrings } from '../shared';
import { appStrings } from './strings';

/** Loads the app's, the kit's and each feature's strings, each under a namespace of its own. */
export function setUpText(features) {
  const featureStrings = Object.entries(features).map(([name, feature]) => [name, feature.strings ?? {}]);
  i18next.use(initReactI18next).init({
    lng: 'en',
    defaultNS: 'app',
    resources: { en: { app: appStrings, kit: kitStrings, ...Object.fromEntries(featureStrings) } },
    initAsync: false,
    // A missing string then cannot pass for a word.
    appendNamespaceToMissingKey: true,
    // React already treats every string as text.
    interpolation: { escapeValue: false },
  });
}
