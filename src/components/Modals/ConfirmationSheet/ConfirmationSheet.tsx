import PillButton from '../../UI/PillButton';
import Typography from '../../UI/Typography';
import Sheet from '../Sheet';
import styles from './styles';

interface ConfirmationButton {
  title: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** The caller closes the sheet in `onPress`. */
  buttons: ConfirmationButton[];
  cancelTitle?: string;
  onClose(): void;
}

/** To confirm from an open sheet, render this inside it: iOS presents one modal per parent. */
export default function ConfirmationSheet({
  isOpen,
  title,
  message,
  buttons,
  cancelTitle = 'Cancel',
  onClose,
}: ConfirmationSheetProps) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Typography
        variant="paragraph"
        color="textSecondary"
        isCentered
        style={styles.message}>
        {message}
      </Typography>
      {buttons.map(button => (
        <PillButton
          key={button.title}
          title={button.title}
          variant={button.isDestructive ? 'destructive' : 'primary'}
          onPress={button.onPress}
        />
      ))}
      <PillButton title={cancelTitle} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
