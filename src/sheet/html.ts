/** Markup that is safe to print. Only `markup` makes it, so users' text cannot become any. */
export interface Html {
  markup: string;
}

type Part = Html | string | number | null | false | readonly Part[];

const escape = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function render(part: Part | undefined): string {
  if (typeof part === 'string' || typeof part === 'number') return escape(String(part));
  if (!part) return '';
  return 'markup' in part ? part.markup : part.map(render).join('');
}

export const markup = (strings: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: strings.map((text, index) => text + render(parts[index])).join(''),
});
