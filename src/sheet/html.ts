/** Markup that is safe to print. Only `markup` makes it, so users' text cannot become any. */
export interface Html {
  markup: string;
}

type Part = Html | string | number | null | false | readonly Part[];

const escape = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function render(part: Part): string {
  if (typeof part === 'string') return escape(part);
  if (typeof part === 'number') return String(part);
  if (!part) return '';
  return 'markup' in part ? part.markup : part.map(render).join('');
}

export function markup(strings: TemplateStringsArray, ...parts: Part[]): Html {
  let text = strings[0]!;
  for (let at = 0; at < parts.length; at++) text += render(parts[at]!) + strings[at + 1];
  return { markup: text };
}
