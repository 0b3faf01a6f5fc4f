import { PATHS } from '#core/paths';

export const oneOf = names => `/^(${names.join('|').replaceAll('.', '\\.')})$/`;

// A selector's pattern cannot hold a slash.
export const PATH_TEXT = ':matches(Literal[raw=/^.\\x2F/], TemplateLiteral[quasis.0.value.raw=/^\\x2F/])';

const PATH_NAME = oneOf(Object.keys(PATHS));

export const unknownPath = {
  selector: [
    `MemberExpression[object.name=pathTo]:not([computed=false][property.name=${PATH_NAME}])`,
    `CallExpression[callee.name=screen][arguments.0.value!=${PATH_NAME}]`,
  ].join(', '),
  message: 'core/src/paths.js has no such path.',
};
