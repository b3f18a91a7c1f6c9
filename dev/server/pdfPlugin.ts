import type { Plugin } from 'vite';

export function createPdfPlugin(): Plugin {
  return { name: 'pdfPlugin' };
}
