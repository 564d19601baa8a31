import { pressButton } from '@test/actions';
import { renderScreen } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { z } from 'zod';

import { Button } from './Button';
import { TextPromptSheet } from './TextPromptSheet';

const RenamePrompt = () => {
  const [name, setName] = useState('Staff');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label="Receive a new name" onPress={() => setName('Teachers')} />
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <TextPromptSheet label="Name" schema={z.string()} defaultText={name} isOpen={isOpen} />
    </>
  );
};

test('the prompt opens with a default text that changed while it was closed', async () => {
  await renderScreen(RenamePrompt);
  await pressButton('Receive a new name');

  await pressButton('Open');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Teachers');
});
