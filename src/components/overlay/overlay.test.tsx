import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useToast } from '../../hooks/useToast';
import { getTranslator } from '../../i18n/translator';
import { Button } from '../Button';
import { BottomSheet } from './BottomSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { OverlayProvider } from './OverlayProvider';

function DeleteAction() {
  const [isOpen, setIsOpen] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const showToast = useToast();
  return (
    <>
      <Button label="Delete" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        visible={isOpen}
        title="Delete the photo?"
        confirmLabel="Yes"
        onConfirm={() => showToast('Deleted')}
        onClose={() => setIsOpen(false)}
      >
        <Button label="Help" onPress={() => setIsHelpOpen(true)} />
      </ConfirmSheet>
      <BottomSheet
        visible={isHelpOpen}
        title="About deleting"
        onClose={() => setIsHelpOpen(false)}
      />
    </>
  );
}

function renderOpenSheet() {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <I18nextProvider i18n={getTranslator('en')}>
        <OverlayProvider>
          <DeleteAction />
        </OverlayProvider>
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('hides the content behind an open sheet from screen readers', () => {
  renderOpenSheet();

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('exposes the content again after the sheet is cancelled', () => {
  renderOpenSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByRole('button', { name: 'Delete' })).toBeTruthy();
});

it("closes the sheet on Android's back button", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderOpenSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => {
    handleBackPress();
  });

  expect(screen.queryByText('Delete the photo?')).toBeNull();
});

it('unmounts a cancelled sheet after its closing animation', async () => {
  renderOpenSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await waitFor(() =>
    expect(
      screen.queryAllByText('Delete the photo?', {
        includeHiddenElements: true,
      }).length,
    ).toBe(0),
  );
});

it('exposes only the topmost of two sheets to screen readers', () => {
  renderOpenSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Help' }));

  expect(screen.getByRole('heading')).toHaveTextContent('About deleting');
});

it('exposes the lower sheet again after the topmost closes', () => {
  renderOpenSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Help' }));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Delete the photo?');
});

it('exposes a toast to screen readers while a sheet is open', () => {
  renderOpenSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));

  expect(screen.getByRole('alert', { name: 'Deleted' })).toBeTruthy();
});
