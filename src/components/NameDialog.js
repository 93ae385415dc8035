import {useEffect, useRef, useState} from 'react';
import {useTranslation} from '~/common/i18n';
import {MAX_NAME_LENGTH, nameProblem} from '~/common/names';
import {Button} from './basics/Button';
import {Dialog} from './basics/Dialog';
import {focusField} from './basics/focus';
import {TextField} from './basics/TextField';

// Shown while it is mounted. `onSave` gets a trimmed, valid name, and should close it.
export function NameDialog({name, onSave, onCancel}) {
  const {t} = useTranslation();
  const [text, setText] = useState(name);
  const [wasRefused, setRefused] = useState(false);
  const problem = nameProblem(text);
  // An empty field is a normal stage of retyping, so it is an error only after Save.
  const showsProblem = problem && (wasRefused || problem !== 'nameEmpty');
  const save = () => (problem ? setRefused(true) : onSave(text.trim()));

  // `autoFocus` would come before the modal, or a menu closing behind it, has placed the focus.
  const field = useRef(null);
  useEffect(() => focusField(field.current), []);

  return (
    <Dialog
      title={t('library.renameTitle')}
      action={<Button label={t('basics.save')} onPress={save} />}
      onCancel={onCancel}>
      <TextField
        ref={field}
        label={t('basics.name')}
        value={text}
        error={showsProblem && t(`basics.${problem}`, {max: MAX_NAME_LENGTH})}
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
