import { HOOKS, TOPICS } from '#platform/runtime';
import { AREAS, GROUPS, MODELS } from '../../server/src/areas.js';
import { MONEY_TABLES } from '../../server/src/money/books/book.js';
import { modelsFor, namesFor } from '../../server/src/setUpAreas.js';
import { oneOf, PATH_TEXT, unknownPath } from './selectors.js';

/** Folders of platform/ that hold no state, so any area may import them. */
const LIBRARIES = ['runtime', 'fix', 'pdf', 'tables', 'byColumn'];
const DEEPEST_FOLDER = 2;

/** Beside each area's sql.js, only these hold SQL: the database layer itself, and the audit's checks. */
const MORE_SQL_FILES = { db: ['*.js'], system: ['auditChecks/*.js'] };
// The tail of an `insertRows` may say DO UPDATE.
const STATEMENT = String.raw`/\b(SELECT|INSERT INTO|(?<!DO )UPDATE|DELETE FROM)\s/`;
const NO_SQL = {
  selector: [
    `Literal[value=${STATEMENT}]`,
    `TemplateElement[value.raw=${STATEMENT}]`,
    'CallExpression:matches([callee.name=literal], [callee.object.name=/^[sS]equelize$/][callee.property.name=literal])',
    'MemberExpression[property.name=/^(query|one)$/]:matches([object.name=/^(db|sequelize)$/], [object.property.name=/^(db|sequelize)$/])',
  ].join(),
  message: "Use a model, or put the query in its area's sql.js.",
};

const WITH_ORIGIN = 'TemplateLiteral:has(Identifier[name=/^(BROLGA_PUBLIC_URL|origin)$/])';
const NO_PATH_TEXT = {
  selector: [
    `:matches(Property[key.name=link], VariableDeclarator[id.name=link]) ${PATH_TEXT}`,
    String.raw`${WITH_ORIGIN}:not(:has([value.raw=/^\x2Fv1/])) > TemplateElement[value.raw=/^\x2F/]`,
  ].join(),
  message: "A screen's path comes from pathTo.",
};

function noWritesTo(tables, message) {
  const models = Object.keys(MODELS).filter(name => tables.includes(MODELS[name].tableName));
  const sql = String.raw`/\b(UPDATE|INSERT INTO|DELETE FROM) (${tables.join('|')})\b/`;
  const selector = [
    `CallExpression[callee.property.name=/^(insert|insertRows|update|remove)$/][arguments.0.value=${oneOf(tables)}]`,
    `MemberExpression[property.name=/^(create|bulkCreate|upsert|update|increment|destroy)$/]:has(Identifier[name=${oneOf(models)}])`,
    `Literal[value=${sql}]`,
    `TemplateElement[value.raw=${sql}]`,
  ].join();
  return { selector, message };
}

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
    unknownPath,
    NO_PATH_TEXT,
    ...(area.name === 'orders'
      ? []
      : [noWritesTo(['orders'], 'Change an order by giving it an event, through ctx.orders.')]),
    ...(area.name === 'books' ? [] : [noWritesTo(MONEY_TABLES, "Money changes only through the books' verbs.")]),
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

function rulesOf(area, folder) {
  const names = namesRule(area);
  const sqlFiles = ['sql.js', ...(MORE_SQL_FILES[area.name] ?? [])];
  return [
    ...wallAround(folder, [...LIBRARIES, ...area.needs], { 'no-restricted-syntax': [...names, NO_SQL] }),
    { files: sqlFiles.map(file => `server/src/${folder}/${file}`), rules: { 'no-restricted-syntax': names } },
  ];
}

export const serverWalls = [
  ...LIBRARIES.flatMap(name =>
    wallAround(`platform/${name}`, ['runtime'], { 'no-restricted-syntax': ['error', NO_SQL] }),
  ),
  ...Object.entries(GROUPS).flatMap(([group, areas]) => areas.flatMap(area => rulesOf(area, `${group}/${area.name}`))),
];
