/** Short enough that two parts of four-byte characters stay under a file system's 255 bytes. */
const LONGEST_PART = 30;

/** "Mill Yard - Morning local.pdf", without what a file system or a URL would read as syntax. */
export function fileName(parts: readonly string[], extension: string): string {
  const clean = (part: string): string =>
    Array.from(part.replace(/[\\/:*?"<>|#%.[\]{}^`\s\u0000-\u001f]+/g, ' ').trim())
      .slice(0, LONGEST_PART)
      .join('')
      .trim();
  return `${parts.map(clean).filter(Boolean).join(' - ') || 'Untitled'}.${extension}`;
}
