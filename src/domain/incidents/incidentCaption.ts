import {
  listCaptionFields,
  type CaptionContext,
  type CaptionField,
} from '../sharing/captionFields';
import type { CaptionGrouping } from '../sharing/captionGroups';
import {
  getIncidentId,
  isClaimDetail,
  isFactName,
  mergeFacts,
  type Claim,
} from './incident';
import { formatKilledAnimals } from './livestockKind';

/** Returns one line for claim, and its fields that are left out. */
function listClaimFields(
  claim: Claim,
  facts: Claim,
  context: CaptionContext,
): CaptionField[] {
  const fields = listCaptionFields(claim, context).filter(
    ({ name }) =>
      name && (name === 'ownerName' || isClaimDetail(name, claim, facts)),
  );
  const texts = fields.flatMap(({ name, label, text }) =>
    text === null ? [] : name === 'ownerName' ? text : `${label}: ${text}`,
  );
  return [
    { label: formatKilledAnimals(claim, context), text: texts.join(' · ') },
    ...fields.filter(({ text }) => text === null),
  ];
}

/** Sends the claims of one attack as one item: a line for each, then the facts once. */
export const incidentGrouping: CaptionGrouping<Claim> = {
  getKey: getIncidentId,
  listFields(claims, context) {
    const facts = mergeFacts(claims);
    return [
      ...claims.flatMap(claim => listClaimFields(claim, facts, context)),
      ...listCaptionFields(facts, context).filter(
        ({ name }) => name && isFactName(name),
      ),
    ];
  },
};
