export interface ChosenFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
} as const;

export interface OutgoingFile {
  name: string;
  type: keyof typeof FILE_TYPES;
  text: string;
}
