import { StyleSheet } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  useDeleteQuestion,
  type Deletion,
} from '../../hooks/ui/useDestructiveQuestions';
import type { ColorName } from '../../theme/palettes';
import { Icon, type IconName } from './Icon';
import { InputBlocker } from './Layout';
import { useSheetSetter } from './SheetHost';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  accessibilityLabel: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  color,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** A trash icon that asks the user before it calls onDelete. */
export function DeleteButton({
  title,
  message,
  confirmLabel,
  onDelete,
  ...buttonProps
}: Deletion & Partial<IconButtonProps>) {
  const { t } = useFormatContext();
  const confirmAndDelete = useDeleteQuestion();
  const setSheets = useSheetSetter();

  /** The screen's other controls would act on what is being deleted. */
  function blockAndDelete() {
    const blocker = <InputBlocker key="deletion" />;
    setSheets(sheets => [...sheets, blocker]);
    return Promise.resolve()
      .then(onDelete)
      .finally(() =>
        setSheets(sheets => sheets.filter(sheet => sheet !== blocker)),
      );
  }

  return (
    <IconButton
      icon="trash-outline"
      color="danger"
      accessibilityLabel={confirmLabel ?? t('common.delete')}
      onPress={() =>
        confirmAndDelete({
          title,
          message,
          confirmLabel,
          onDelete: blockAndDelete,
        })
      }
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
