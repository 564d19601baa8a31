import { useNavigation, useRoute } from '@react-navigation/native';
import { pressButton } from '@test/actions';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { useToastLayout } from '@/store/toastLayout';

import { Button } from './Button';
import { Sheet } from './Sheet';

const ScreenWithSheet = () => {
  const navigation = useNavigation();
  if (useRoute().params?.isSecond) return <Button label="Return" onPress={navigation.goBack} />;
  return (
    <Sheet title="Options" isOpen onClose={jest.fn()}>
      <Button label="Open" onPress={() => navigation.push('Subject', { isSecond: true })} />
    </Sheet>
  );
};

const countShownSheets = () => useToastLayout.getState().openSheetCount;

describe('when another screen opens', () => {
  beforeEach(async () => {
    await renderScreen(ScreenWithSheet);
    await pressButton('Open');
    await screen.findByText('Return');
  });

  test('an open sheet does not cover the next screen', () => {
    expect(countShownSheets()).toBe(0);
  });

  test('an open sheet returns with its screen', async () => {
    await pressButton('Return');

    expect(countShownSheets()).toBe(1);
  });
});

const ScreenWithToggledSheet = () => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Toggle" onPress={() => setIsOpen(!isOpen)} />
      <Sheet title="Options" isOpen={isOpen} onClose={jest.fn()}>
        {null}
      </Sheet>
    </>
  );
};

test('a sheet that was closed before its first frame opens again', async () => {
  await renderScreen(ScreenWithToggledSheet);
  const toggleButton = screen.getByRole('button', { name: 'Toggle' });
  fireEvent.press(toggleButton);
  fireEvent.press(toggleButton);

  await pressButton('Toggle');

  expect(await screen.findByText('Options')).toBeOnTheScreen();
});
