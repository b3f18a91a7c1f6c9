import { LANGUAGES, MESSAGES } from '../../i18n/messages';
import { createLabelIndex } from '../parsing/labelIndex';
import type { OptionValue } from '../records/definition';
import type { FieldCodec, FieldFormat } from './codec';
import optionAliases from './optionAliases.json';
import { stringCodec } from './textCodecs';

/** Other words by which registers name an option. Model-labelled. */
const OPTION_ALIASES: Partial<Record<string, string[]>> = optionAliases;
const CHECK_MARK_PATTERN = /^[✓✔√]/;

const findFlag = createLabelIndex([true, false], value => [
  String(value),
  ...(value ? ['y', '1', 'ha', 'છે'] : ['n', '0', 'નથી', 'નહીં']),
  ...LANGUAGES.map(language => MESSAGES[language].common[value ? 'yes' : 'no']),
]);

function listOptionLabels(option: OptionValue): string[] {
  return LANGUAGES.map(language => MESSAGES[language].options[option]);
}

/** Returns a function that finds one of options by its key, a label in any language or an alias. */
export function createOptionIndex<Option extends OptionValue>(
  options: readonly Option[],
) {
  return createLabelIndex(options, option => [
    option,
    ...listOptionLabels(option),
    ...(OPTION_ALIASES[option] ?? []),
  ]);
}

export const optionFormat: FieldFormat<OptionValue> = {
  formatValue: (option, { t }) => t(`options.${option}`),
  listSearchTexts: listOptionLabels,
  isCacheable: true,
};

/** `chips` takes one tap, for a field that is set on every record. */
export function createOptionCodec(
  controlType: 'picker' | 'chips',
  options: readonly OptionValue[],
): FieldCodec<string, string> {
  const findOption = createOptionIndex(options);
  return {
    ...stringCodec,
    ...optionFormat,
    control: { type: controlType, options },
    parseCell(text) {
      const value = findOption(text);
      return value
        ? { ok: true, value }
        : { ok: false, errorCode: 'unknownOption' };
    },
  };
}

export const booleanCodec: FieldCodec<boolean, boolean> = {
  control: { type: 'switch' },
  createInput: value => value ?? false,
  parseInput: value => ({ ok: true, value }),
  parseCell(text) {
    const value = CHECK_MARK_PATTERN.test(text) || findFlag(text);
    return value === undefined
      ? { ok: false, errorCode: 'notYesOrNo' }
      : { ok: true, value };
  },
  formatValue: (value, { t }) => t(value ? 'common.yes' : 'common.no'),
  listSearchTexts: (value, name) =>
    value ? LANGUAGES.map(language => MESSAGES[language].fields[name]) : [],
  isCacheable: true,
};
