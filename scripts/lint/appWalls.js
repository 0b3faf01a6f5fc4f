import fs from 'node:fs';
import { oneOf, PATH_TEXT, unknownPath } from './selectors.js';

/** The entries of the one list in a file of the app, whose modules Node cannot load. */
function listIn(file) {
  const source = fs.readFileSync(new URL(`../../app/src/${file}`, import.meta.url), 'utf8');
  return [...source.matchAll(/^ {2}'?([\w.]+)'?,/gm)].map(([, name]) => name);
}

const FEATURES = listIn('features/index.js');
const SLOT = oneOf(listIn('navigation/slots.js'));
const DEEPEST_FOLDER = 1;

/** Whatever is given an endpoint, or a part of one. */
const CALLERS = [
  'api',
  'guestApi',
  'upload',
  'downloadFile',
  'signInThrough',
  'useApiQuery',
  'usePagedQuery',
  'useAccountPart',
  'useAccountList',
  'changeAccount',
  'sendMoneyRequest',
];

const unknownSlot = {
  selector: [
    `JSXOpeningElement[name.name=Slot] > JSXAttribute[name.name=name][value.value!=${SLOT}]`,
    `CallExpression[callee.name=slotEntries] > Literal[value!=${SLOT}]`,
    `Property[key.name=slots] > ObjectExpression > Property[key.value!=${SLOT}]`,
  ].join(', '),
  message: 'navigation/slots.js has no such slot.',
};

const pathText = where => ({
  selector: `${where} ${PATH_TEXT}, CallExpression[callee.name=openPath] > TemplateLiteral`,
  message: "A screen's path comes from pathTo, and an endpoint lives in its feature's queries.js.",
});

const apiCall = {
  selector: `ImportSpecifier[imported.name=${oneOf(CALLERS)}]`,
  message: "Only a feature's queries.js calls the API.",
};

const looseSpace = {
  selector: `:matches(JSXFragment, JSXElement):not([openingElement.name.name=${oneOf(['Text', 'SmallPrint'])}]) > JSXExpressionContainer > Literal[value=' ']`,
  message: 'A phone throws on text that is outside a Text.',
};

const refusing = (...more) => ({ 'no-restricted-syntax': ['error', unknownPath, unknownSlot, looseSpace, ...more] });
const keepingOut = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const PRIVATE = 'Reach a feature through its public file, index.js.';

const wallAround = (feature, position) =>
  Array.from({ length: DEEPEST_FOLDER + 1 }, (_, depth) => {
    const out = `^(\\.\\./){${depth + 1}}`;
    return {
      files: [`app/src/features/${feature}/${'*/'.repeat(depth)}**/*.{js,jsx}`],
      rules: keepingOut(
        { regex: `${out}\\w+/|/features\\b`, message: PRIVATE },
        {
          regex: `${out}(?!(${FEATURES.slice(0, position).join('|')})$)\\w+$`,
          message: 'A feature imports only those above it in features/index.js. Use a slot, or move what they share.',
        },
      ),
    };
  });

const lazyWayOut = { selector: 'ImportExpression > Literal[value=/^\\.\\./]', message: PRIVATE };

export const appWalls = [
  { files: ['app/src/**/*.{js,jsx}'], rules: keepingOut({ regex: '/features/\\w+/', message: PRIVATE }) },
  ...FEATURES.flatMap(wallAround),
  {
    files: ['app/src/{features,navigation}/**/*.{js,jsx}'],
    // The slash is also a key on the keyboard.
    rules: refusing(pathText(':not([left.property.name=key]) >'), apiCall, lazyWayOut),
  },
  { files: ['app/src/features/*/queries.js'], rules: refusing(pathText('CallExpression[callee.name=openPath]')) },
];
