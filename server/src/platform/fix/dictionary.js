import fs from 'node:fs';
import { parseXml } from '@rgrove/parse-xml';
import { Problem } from './problems.js';

const TIME = String.raw`([01]\d|2[0-3]):[0-5]\d:([0-5]\d|60)(\.\d{3,9})?`;
const MONTH = String.raw`\d{4}(0[1-9]|1[0-2])`;
const DATE = String.raw`${MONTH}(0[1-9]|[12]\d|3[01])`;

const FORMATS = Object.fromEntries(
  Object.entries({
    INT: String.raw`-?\d+`,
    'LENGTH NUMINGROUP SEQNUM DAYOFMONTH': String.raw`\d+`,
    'FLOAT QTY PRICE PRICEOFFSET AMT PERCENTAGE': String.raw`-?(\d+(\.\d*)?|\.\d+)`,
    CHAR: '[!-~]',
    BOOLEAN: '[YN]',
    UTCTIMESTAMP: `${DATE}-${TIME}`,
    UTCTIMEONLY: TIME,
    'UTCDATE UTCDATEONLY LOCALMKTDATE': DATE,
    MONTHYEAR: String.raw`${MONTH}(\d\d|w[1-5])?`,
  }).flatMap(([types, pattern]) => types.split(' ').map(type => [type, new RegExp(`^${pattern}$`)])),
);

const elementsOf = node => node?.children.filter(child => child.type === 'element') ?? [];
const byName = nodes => new Map(nodes.map(node => [node.attributes.name, node]));

function readDictionary(files) {
  const sections = files.flatMap(file => elementsOf(parseXml(fs.readFileSync(file, 'utf8')).root));
  const section = name => ({ children: sections.filter(node => node.name === name).flatMap(elementsOf) });
  const fields = byName(elementsOf(section('fields')));
  const components = byName(elementsOf(section('components')));
  if (fields.size === 0) throw new Error('it defines no fields');
  if (elementsOf(section('header')).length === 0) throw new Error('it has no header, so name the FIXT.1.1 file first');

  /** `[tag, { isRequired, group }]` for each field, with components spelled out. */
  const membersOf = (parent, isParentRequired = true) =>
    elementsOf(parent).flatMap(node => {
      const { name, required } = node.attributes;
      const isRequired = isParentRequired && required === 'Y';
      if (node.name === 'component') return membersOf(components.get(name), isRequired);
      const group = node.name === 'group' ? new Map(membersOf(node)) : undefined;
      return [[Number(fields.get(name).attributes.number), { isRequired, group }]];
    });

  const ruleOf = node => ({
    type: node.attributes.type,
    choices: new Set(elementsOf(node).map(value => value.attributes.enum)),
  });

  return {
    rules: new Map([...fields.values()].map(node => [Number(node.attributes.number), ruleOf(node)])),
    header: new Map(membersOf(section('header'))),
    trailer: new Map(membersOf(section('trailer'))),
    bodies: new Map(elementsOf(section('messages')).map(node => [node.attributes.msgtype, new Map(membersOf(node))])),
  };
}

function valueProblem(tag, value, rule) {
  if (value === '') return Problem.empty(tag);
  if (!rule) return Problem.invalidTag(tag);
  if (FORMATS[rule.type]?.test(value) === false) return Problem.format(tag);
  const chosen = rule.type?.startsWith('MULTIPLE') ? value.split(' ') : [value];
  return rule.choices.size > 0 && !chosen.every(each => rule.choices.has(each)) ? Problem.outOfRange(tag) : undefined;
}

function layoutProblem({ tags, values }, layouts) {
  const misplaced = [];
  const missing = [];
  let at = 0;

  function readSection(layout, isEntry) {
    const seen = new Set();
    while (layout.has(tags[at]) && !(isEntry && seen.has(tags[at]))) {
      const [tag, value] = [tags[at], values[at]];
      if (seen.has(tag)) misplaced.push(Problem.repeated(tag));
      seen.add(tag);
      at += 1;
      const { group } = layout.get(tag);
      if (group && readEntries(group) !== Number(value)) misplaced.push(Problem.groupCount(tag));
    }
    for (const [tag, { isRequired }] of layout) if (isRequired && !seen.has(tag)) missing.push(Problem.missing(tag));
  }

  function readEntries(group) {
    const [first] = group.keys();
    let count = 0;
    for (; tags[at] === first; count += 1) readSection(group, true);
    return count;
  }

  for (const layout of layouts) readSection(layout, false);
  if (at < tags.length) {
    const belongs = layouts.some(layout => layout.has(tags[at]));
    misplaced.push((belongs ? Problem.outOfOrder : Problem.notForType)(tags[at]));
  }
  return misplaced[0] ?? missing[0];
}

/**
 * Reads a dictionary in QuickFIX's XML format, and gives the function that finds a message's first problem under it.
 * FIX 5 has two files: the transport's, then the application's.
 */
export function loadDictionary(...files) {
  const { rules, header, trailer, bodies } = readDictionary(files);
  return message => {
    if (!bodies.has(message.type)) return Problem.invalidType();
    for (const [place, tag] of message.tags.entries()) {
      const problem = valueProblem(tag, message.values[place], rules.get(tag));
      if (problem) return problem;
    }
    return layoutProblem(message, [header, bodies.get(message.type), trailer]);
  };
}
