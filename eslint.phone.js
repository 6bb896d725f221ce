// Refuses what works in Node and Chromium, where the tests run, but fails on a phone.
import globals from 'globals';

// Hermes and Expo add these to React Native's globals.
const ADDED_GLOBALS = ['atob', 'btoa', 'structuredClone', 'TextDecoder', 'TextEncoder'];

const MISSING_GLOBALS = Object.keys(globals.nodeBuiltin).filter(
  (name) => !(name in globals['react-native']) && !ADDED_GLOBALS.includes(name),
);

const UNSUPPORTED_METHODS = [
  'difference',
  'formatRange',
  'formatToParts',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'isWellFormed',
  'symmetricDifference',
  'throwIfAborted',
  'toSorted',
  'toWellFormed',
  'union',
];

const UNSUPPORTED_MEMBERS_BY_OBJECT = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Iterator: ['from'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  signal: ['reason'],
};

const message = 'Hermes or React Native may lack it, and no test would show that.';

export const PHONE_RULES = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...UNSUPPORTED_METHODS.map((property) => ({ property, message })),
    ...Object.entries(UNSUPPORTED_MEMBERS_BY_OBJECT).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name!="next"] > CallExpression.object[callee.object.name!="Object"][callee.property.name=/^(entries|keys|matchAll|values)$/]',
      message: 'Hermes may lack iterator helpers: spread the iterator into an array.',
    },
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes may lack the v flag: use the u flag.' },
    {
      selector:
        ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"] > .left:matches([name=/count$|Count$/][name!=/[aA]ccount$/], [property.name=/^length$|^count$|_count$|Count$/])',
      message: 'A count of 0 would be rendered outside a Text: compare it with 0.',
    },
    {
      selector:
        'JSXOpeningElement:not(:has(JSXAttribute[name.name="collapsable"])) > JSXAttribute[name.name="aria-live"]',
      message: 'aria-live has no effect on a flattened View or on a Text: use LiveRegion.',
    },
    {
      selector:
        'JSXOpeningElement:not(:has(JSXAttribute[name.name="accessible"])) > JSXAttribute[name.name="role"][value.value="img"]',
      message: 'A flattened View loses its role and aria-label: add accessible.',
    },
  ],
};
