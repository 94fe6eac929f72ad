import { PARTS, TOPIC_IDS, TOPICS, type TopicId } from '@/manual/contents';
import type { Section } from '@/manual/topic';

export const MANUAL_FILE = 'docs/manual.md';

/** Pictures and links to other pages of docs, which Help has no use for. */
const EXTRAS: Partial<Record<TopicId, string>> = {
  layout: 'The scales are listed under [Convert](import.md#convert).',
  import: '[Importing cars](import.md#spreadsheets) has every format and question.',
  jmri: '[Importing cars](import.md#jmri-operationspro) says how each file is read.',
  'lead-rules': '[The two lead rules](lead-rules.md) sets them side by side.',
  history: '<img src="images/history.png" alt="History, previewing a step" width="260">',
  sheets: '[Sheets](sheets.md) has the details and a picture.',
  backups: '[Backups](backup.md) has the file format.',
};

function linkTo(id: TopicId): string {
  const { title } = TOPICS[id];
  return `[${title}](#${title.toLowerCase().replaceAll(' ', '-')})`;
}

const bulleted = (lines: readonly string[]): string => lines.map((line) => `- ${line}`).join('\n');

const blocksOfSection = ({ heading, text = '', steps = [], points = [] }: Section): string[] => [
  `### ${heading}`,
  text,
  steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
  bulleted(points),
];

function blocksOfTopic(id: TopicId): string[] {
  const { title, summary, sections, related } = TOPICS[id];
  return [
    `## ${title}`,
    summary,
    ...sections.flatMap(blocksOfSection),
    EXTRAS[id] ?? '',
    `See also: ${related.map(linkTo).join(', ')}.`,
  ];
}

export function manualMarkdown(): string {
  const blocks = [
    '<!-- Written by `npm run manual` from src/manual. Make changes there. -->',
    '# Manual',
    'The app shows the same text as its Help.',
    bulleted(PARTS.map(({ part, ids }) => `${part}: ${ids.map(linkTo).join(', ')}`)),
    ...TOPIC_IDS.flatMap(blocksOfTopic),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
