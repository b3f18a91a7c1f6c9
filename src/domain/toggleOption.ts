/**
 * Returns selection with toggledOption added or removed, in the order of options.
 * An empty result is undefined, which a filter reads as all options.
 */
export function toggleOption<Option>(
  options: readonly Option[],
  selection: readonly Option[],
  toggledOption: Option,
): Option[] | undefined {
  const newSelection = options.filter(
    option => selection.includes(option) !== (option === toggledOption),
  );
  return newSelection.length > 0 ? newSelection : undefined;
}
