// What a person does on a screen, and what they see.

import { fireEvent, screen } from '@testing-library/react-native';

type Role = Parameters<typeof screen.findByRole>[0];

/** Waits until the control is there and enabled, then presses it. */
export async function press(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }), {});
}

export async function shows(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
