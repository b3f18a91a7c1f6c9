import { useState } from 'react';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Timeline, type TimelineStep } from '../../components/records/Timeline';
import { Chip, WrapRow } from '../../components/ui/Chip';
import { useFormatContext } from '../../context/PreferencesContext';
import { toggleOption } from '../../domain/collections';
import { formatRupees } from '../../domain/fields/numberCodecs';
import {
  CLAIM_PAPERS,
  type ClaimPaper,
} from '../../domain/incidents/claimPapers';
import type { Claim } from '../../domain/incidents/incident';
import { formatDate } from '../../domain/time/formatDate';
import { ClaimSheet, type ClaimControlProps } from './ClaimSheet';

/** The application and the decision. A tap on either opens their dates and amounts. */
export function ClaimProgress({ claim, saveFields }: ClaimControlProps) {
  const { t, language } = useFormatContext();
  const [isEditing, setIsEditing] = useState(false);
  const { compensationStatus, appliedDate, decidedDate, paidAmountInr } = claim;
  const paymentText =
    paidAmountInr === null
      ? t('claims.enterPayment')
      : t('claims.rupees', { amount: formatRupees(paidAmountInr) });
  const createStep = (
    status: Claim['compensationStatus'],
    date: string | null,
  ): TimelineStep => ({
    status,
    title: t(`options.${status}`),
    timeText: date ? formatDate(date, language) : t('followUp.unknownDate'),
    description: status === 'paid' ? paymentText : null,
    onPress: () => setIsEditing(true),
    testID: `step-${status}`,
  });
  const steps = [createStep('applied', appliedDate)];
  if (compensationStatus !== 'applied') {
    steps.push(createStep(compensationStatus, decidedDate));
  }
  return (
    <>
      <Timeline steps={steps} />
      {isEditing && (
        <ClaimSheet
          claim={claim}
          saveFields={saveFields}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

/** The checklist of papers. Each chip has the test id `paper-<key>`. */
export function ClaimPapers({ claim, saveFields }: ClaimControlProps) {
  const { t } = useFormatContext();
  const papers = claim.papers ?? [];
  const togglePaper = (paper: ClaimPaper) =>
    saveFields(
      { papers: toggleOption(CLAIM_PAPERS, papers, paper) ?? [] },
      { offersUndo: false },
    );
  return (
    <FieldFrame
      name="papers"
      label={t('claims.paperCount', {
        paperCount: papers.length,
        limit: CLAIM_PAPERS.length,
      })}
    >
      <WrapRow>
        {CLAIM_PAPERS.map(paper => (
          <Chip
            key={paper}
            label={t(`options.${paper}`)}
            icon="square-outline"
            selectionRole="checkbox"
            isSelected={papers.includes(paper)}
            onPress={() => togglePaper(paper)}
            testID={`paper-${paper}`}
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
}
