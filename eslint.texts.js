const message = 'Words for riders belong in the catalogues: contract/src/language/catalogues.';

// Words with a space between them, or one capitalised word where only words for riders go.
const PHRASE = String.raw`/[A-Za-z]{2}[,.:]? +[A-Za-z]{2}|^ [a-z]{2,}( |$)|^[A-Z][a-z]+:? $/`;
const WORD = String.raw`/^[A-Z][a-z]+/`;
const SHOWN = String.raw`/^(aria-label|\w*([lL]abel|[tT]itle|[mM]essage|[nN]ote|[hH]int)|placeholder|body|action|headline)$/`;

const NOT_FOR_RIDERS = [
  'NewExpression[callee.name=/^(Error|TypeError|RangeError)$/] *',
  'Property[key.name=/^(authorization|boxShadow)$/] *',
  'JSXAttribute[name.name="preserveAspectRatio"] *',
].join();

const wordsInCode = [
  'JSXText[value=/[A-Za-z]{2}/]',
  `Literal[value=${PHRASE}]:not(${NOT_FOR_RIDERS})`,
  `TemplateElement[value.raw=${PHRASE}]:not(${NOT_FOR_RIDERS})`,
  `JSXAttribute[name.name=${SHOWN}] Literal[value=${WORD}]`,
  `Property[key.name=${SHOWN}] > Literal[value=${WORD}]`,
].map(selector => ({ selector, message }));

const wordsInRefusals = {
  selector: `NewExpression[callee.name=/^(ApiError|PlanningError)$/] :matches(Literal[value=${PHRASE}], TemplateElement[value.raw=${PHRASE}])`,
  message,
};

const textAtLoad = {
  selector: 'CallExpression[callee.name="t"]:not(:function *, PropertyDefinition *)',
  message: 'The language is not known yet while modules load. Keep the key, and call t() later.',
};

/** Keeps what riders read translatable, in all product code but `ignores`. */
export function texts(ignores) {
  const forbid = (files, ...selectors) => ({
    files,
    ignores: [...ignores, 'server/src/features/console/**'],
    rules: { 'no-restricted-syntax': ['error', textAtLoad, ...selectors] },
  });

  return [
    forbid(['mobile/src/**/*.{ts,tsx}'], ...wordsInCode),
    forbid(['{contract,planner,server}/src/**/*.ts'], wordsInRefusals),
  ];
}
