// In each list the first match wins: Edge also calls itself Chrome, and Android calls itself Linux.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS = {
  iOS: /iPhone|iPad/,
  Android: /Android/,
  Windows: /Windows/,
  macOS: /Mac/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

const recognise = names => Object.keys(names).find(name => names[name].test(navigator.userAgent));

export const serverUrl = location.origin;
export const appVersion = () => import.meta.env.APP_VERSION;
export const deviceName = () => [recognise(BROWSERS) ?? 'Browser', recognise(SYSTEMS)].filter(Boolean).join(', ');
