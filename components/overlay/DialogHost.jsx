// Shows the questions of `useAsk` over the screen or sheet that it wraps.
import { useState } from 'react';
import { View } from 'react-native';

import { shared } from '@/constants/styles';
import { AskContext } from '@/hooks/useAsk';
import { useWords } from '@/hooks/useWords';

import { Button } from '../Button';
import { Figures } from '../Figures';
import { Message } from '../Message';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { UnderDialog } from './UnderDialog';

function Dialog({ title, hasChanged, figures, message, body, choices, cancelLabel, onAnswer }) {
  const { t } = useWords();
  const buttons = (
    <>
      {choices.map(({ label, value, kind }, index) => (
        <Button
          key={index}
          label={label}
          kind={kind ?? (index === 0 ? 'main' : 'plain')}
          testID={index === 0 ? 'confirm' : `choice-${index + 1}`}
          onPress={() => onAnswer(value)}
        />
      ))}
      <Button
        kind="plain"
        testID="cancel"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => onAnswer()}
      />
    </>
  );
  // A long run of buttons scrolls with the text, or large type would leave the text no room.
  const isShort = choices.length < 2;
  return (
    <Sheet title={title} onClose={() => onAnswer()} footer={isShort && buttons}>
      {hasChanged && <Message testID="changed" text={t('review.changed')} />}
      {figures && <Figures rows={figures} />}
      {message && <Text testID="dialog-message">{message}</Text>}
      {typeof body === 'function' ? body(onAnswer) : body}
      {!isShort && buttons}
    </Sheet>
  );
}

export function DialogHost({ children }) {
  const [open, setOpen] = useState(null);
  const [ask] = useState(() => {
    let count = 0;
    return (question) => new Promise((resolve) => setOpen({ question, resolve, key: ++count }));
  });

  function answer(value) {
    setOpen(null);
    open.resolve(value);
  }

  return (
    <AskContext value={ask}>
      <View collapsable={false} aria-hidden={open !== null} style={shared.fill}>
        <UnderDialog value={open !== null}>{children}</UnderDialog>
      </View>
      {open && <Dialog key={open.key} {...open.question} onAnswer={answer} />}
    </AskContext>
  );
}
