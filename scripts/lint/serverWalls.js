import { HOOKS, TOPICS } from '#platform/runtime';
import { AREAS, GROUPS } from '../../server/src/areas.js';
import { modelsFor, namesFor } from '../../server/src/setUpAreas.js';

/** Folders of platform/ that hold no state, so any area may import them. */
const LIBRARIES = ['runtime', 'fix', 'pdf', 'tables'];
const DEEPEST_FOLDER = 2;

const oneOf = names => `/^(${names.join('|')})$/`;

/** Finds `holder.name` and `const { name } = holder`, for any name but these. */
function onlyTakeFrom(holder, names, message) {
  const is = side => `:matches([${side}.name=${holder}], [${side}.property.name=${holder}])`;
  const member = `MemberExpression[computed=false]${is('object')}[property.name!=${oneOf(names)}]`;
  const destructured = `VariableDeclarator${is('init')} > ObjectPattern > Property[key.name!=${oneOf(names)}]`;
  return { selector: `${member}, ${destructured}`, message };
}

function namesRule(area) {
  const message = `Declare this area among the needs of ${area.name}.`;
  const undeclared = AREAS.map(({ name }) => name).filter(name => !namesFor(area).includes(name));
  const ctxParameter = `:function > ObjectPattern:has(> Property[key.name=${oneOf(['db', 'bus', 'clock', 'http'])}])`;
  const topicCall = `CallExpression[callee.object.name=/^(bus|book)$/], CallExpression[callee.object.property.name=/^(bus|book)$/]`;
  return [
    'error',
    onlyTakeFrom('ctx', namesFor(area), message),
    { selector: `${ctxParameter} > Property[key.name=${oneOf(undeclared)}]`, message },
    onlyTakeFrom('models', modelsFor(area, AREAS), `Declare this model's area among the needs of ${area.name}.`),
    onlyTakeFrom('hooks', ['on', ...HOOKS], 'The switchboard has no such hook.'),
    {
      selector: `:matches(${topicCall})[callee.property.name=/^(publish|subscribe|announce)$/] > Literal:first-child[value!=${oneOf(TOPICS)}]`,
      message: 'The switchboard has no such topic.',
    },
  ];
}

function wallAround(folder, reachable, rules) {
  const publicFiles = {
    regex: `^#(?!core/|\\w+/(${reachable.join('|')})$)`,
    message: 'An area imports only the areas that it needs.',
  };
  return Array.from({ length: DEEPEST_FOLDER + 1 }, (_, depth) => {
    const wayOut = {
      regex: `^(\\.\\./){${depth + 1}}`,
      message: "Reach another area through its public file, as '#group/area'.",
    };
    return {
      files: [`server/src/${folder}/${'*/'.repeat(depth)}**/*.js`],
      rules: { ...rules, 'no-restricted-imports': ['error', { patterns: [publicFiles, wayOut] }] },
    };
  });
}

export const serverWalls = [
  ...LIBRARIES.flatMap(name => wallAround(`platform/${name}`, ['runtime'])),
  ...Object.entries(GROUPS).flatMap(([group, areas]) =>
    areas.flatMap(area =>
      wallAround(`${group}/${area.name}`, [...LIBRARIES, ...area.needs], { 'no-restricted-syntax': namesRule(area) }),
    ),
  ),
];
