/** Markup that `html` built, in which every interpolated text is escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

const renderValue = (value: HtmlValue): string => {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
};

export const html = (strings: TemplateStringsArray, ...values: HtmlValue[]) =>
  new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));
