// A spreadsheet runs text that starts with one of these. Text that already looks guarded is guarded again,
// so that removing one apostrophe always gives back the original.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export const guardFormula = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (text: string) =>
  text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text;
