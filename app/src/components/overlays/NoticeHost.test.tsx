import { act, screen, waitFor } from '@testing-library/react-native';
import { SECOND } from '@travel-memory/core';
import { useState } from 'react';
import { press, renderScreen, shows } from '../../testing';
import { Button } from '../controls/Button';
import { toast } from '../../services/notices';
import { Sheet } from './Sheet';

afterEach(() => jest.restoreAllMocks());

function Opener() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button onPress={() => setOpen(true)}>Open</Button>
      <Sheet visible={open} title="A sheet" onDismiss={() => setOpen(false)} />
    </>
  );
}

test('a toast whose time is up gets no more from a sheet that opens', async () => {
  renderScreen(Opener);
  act(() => toast('Moved', { label: 'Undo', onPress: jest.fn() }));
  await shows('Moved');
  const now = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 10 * SECOND);
  await press('Open');
  await shows('A sheet');
  await waitFor(() => expect(screen.queryByText('Moved')).toBeNull(), { timeout: 8 * SECOND });
});
