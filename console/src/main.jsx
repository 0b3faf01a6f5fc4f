import '../../app/web/withoutEval';
import { QueryClientProvider } from '@tanstack/react-query';
import i18next from 'i18next';
import { createRoot } from 'react-dom/client';
import { initReactI18next } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Router } from 'wouter';
import '../../app/web/fonts.css';
import '../../app/web/page.css';
import { FEATURES } from './features';
import { Console } from './frame/Console';
import { kitStrings, ThemeProvider } from './kit';
import { queryClient } from './services/queries';
import { consoleStrings } from './strings';

const featureStrings = Object.fromEntries(Object.entries(FEATURES).map(([name, { strings }]) => [name, strings]));
i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'console',
  resources: { en: { console: consoleStrings, kit: kitStrings, ...featureStrings } },
  // React already treats every string as text.
  interpolation: { escapeValue: false },
});

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <SafeAreaProvider>
      <ThemeProvider>
        <Router base="/console">
          <Console />
        </Router>
      </ThemeProvider>
    </SafeAreaProvider>
  </QueryClientProvider>,
);
