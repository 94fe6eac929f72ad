import { readdirSync, readFileSync } from 'node:fs';
import { phrasesOf } from '@/manual/topic';
import { MANUAL_FILE, manualMarkdown } from '../../tools/manual/markdown';

test('docs/manual.md says what Help says (if not, run `npm run manual`)', () => {
  expect(readFileSync(MANUAL_FILE, 'utf8')).toBe(manualMarkdown());
});

test('every control that the manual names is in the app', () => {
  const app = readdirSync('src', { recursive: true })
    .filter((file) => /^(?!manual).*\.tsx?$/.test(file))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join()
    .replace(/>\s+/g, '>');
  const beginsAString = (words) => [...'\'"`>'].some((opener) => app.includes(opener + words));
  const labels = phrasesOf(manualMarkdown()).filter(({ isLabel }) => isLabel);
  expect(labels).toContainEqual({ words: 'Branch from here', isLabel: true });
  expect(labels.filter(({ words }) => !beginsAString(words))).toEqual([]);
});
