import { fileName } from '@/wording/file-name';
import { makeLayout, makePlan, move } from '../../tests/support/yards';
import { sheetHtml } from './sheet';

const plan = makePlan({ moves: [move('A', 'B', 'X', 'Y')] });

describe.each(['full', 'compact'])('the %s sheet', (kind) => {
  test('keeps names as text', () => {
    const layout = makeLayout({ name: '<b>1 B&O' });
    expect(sheetHtml(layout, plan, kind, 'A4')).toContain('&#60;b&#62;1 B&#38;O');
  });

  test('uses no outside font or resource', () => {
    expect(sheetHtml(makeLayout(), plan, kind, 'Letter')).not.toMatch(
      /https?:|url\(|@import|@font-face|src=|href=|<script/,
    );
  });

  test('marks a tight fit, and a plan that needs review', () => {
    const sheetFor = (B) => sheetHtml(makeLayout({ tracks: { A: 100, B } }), plan, kind, 'A4');
    expect(sheetFor(27)).not.toContain('Tight fit');
    expect(sheetFor(26.9)).toContain('Tight fit: 0.9 cm to spare on Track B');
    expect(sheetFor(20)).toContain('Needs review. Step 1: Track B lacks 6 cm');
  });
});

test('a file name cannot name a folder', () => {
  expect(fileName(['../Mill: Yard', 'a/b?'], 'pdf')).toBe('Mill Yard - a b.pdf');
});
