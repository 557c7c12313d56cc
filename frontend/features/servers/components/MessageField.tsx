import { type Control, type FieldPathByValue, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/FormTextField';
import type { TextFieldProps } from '../../../components/TextField';
import { countMessageCharacters, MAX_MESSAGE_LENGTH } from '../actionForms';

type Props<Values extends FieldValues, Output> = Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder' | 'autoFocus'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A field for text that the game shows to players, with a character counter. */
export default function MessageField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  const { t } = useTranslation();
  const message = useWatch({ control: props.control, name: props.name });
  const counterLabel = t('servers.fraction', {
    value: countMessageCharacters(message),
    max: MAX_MESSAGE_LENGTH,
  });

  return (
    <FormTextField
      {...props}
      labelDetail={counterLabel}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
