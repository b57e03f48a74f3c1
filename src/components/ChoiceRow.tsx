import { Icon } from './Icon';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button row. Put the choices in a RowGroup with `role="radiogroup"` and an `aria-label`. */
export function ChoiceRow({
  title,
  subtitle,
  isSelected,
  onPress,
}: ChoiceRowProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()}>
      <RowContent
        title={title}
        subtitle={subtitle}
        leading={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            size={24}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
        }
      />
    </Touchable>
  );
}
