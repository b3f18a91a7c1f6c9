import { LANGUAGES, MESSAGES } from '../../i18n/messages';
import type { FieldCodec } from '../fields/codec';
import { toComparisonKey } from '../parsing/normalizeText';

/** A reminder of what a claim usually needs, not the department's rule. */
export const CLAIM_PAPERS = [
  'application',
  'panchnama',
  'vet_certificate',
  'ownership_proof',
  'bank_passbook',
] as const;
export type ClaimPaper = (typeof CLAIM_PAPERS)[number];

export function listMissingPapers(papers: ClaimPaper[] | null): ClaimPaper[] {
  return CLAIM_PAPERS.filter(paper => !papers?.includes(paper));
}

function listPaperKeys(paper: ClaimPaper): string[] {
  const labels = LANGUAGES.map(language => MESSAGES[language].options[paper]);
  return [paper, ...labels].map(toComparisonKey);
}

/** Its input lists the papers between commas, as keys or as labels in any language. */
export const papersCodec: FieldCodec<ClaimPaper[], string> = {
  control: { type: 'text' },
  createInput: papers => papers?.join(',') ?? '',
  parseInput(text) {
    const keys = new Set(text.split(',').map(toComparisonKey).filter(Boolean));
    const papers = CLAIM_PAPERS.filter(paper =>
      listPaperKeys(paper).some(key => keys.has(key)),
    );
    return papers.length === keys.size
      ? { ok: true, value: papers.length > 0 ? papers : undefined }
      : { ok: false, errorCode: 'unknownPaper' };
  },
  formatValue: (papers, { t }) =>
    papers.map(paper => t(`options.${paper}`)).join(', '),
};
