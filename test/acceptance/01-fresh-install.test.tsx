import { screen } from 'expo-router/testing-library';
import { press, renderApp } from '../support/render-app';

test('Notes shows an empty state with guidance', async () => {
  await renderApp();
  await press('Notes', 'tab');
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  expect(screen.getByText(/Save a translation to keep it here/)).toBeOnTheScreen();
});

test('History shows an empty state with guidance', async () => {
  await renderApp();
  await press('History');
  expect(screen.getByText('No translations yet')).toBeOnTheScreen();
  expect(screen.getByText(/What you translate is kept here/)).toBeOnTheScreen();
});

test('Favourites shows an empty state with guidance', async () => {
  await renderApp();
  await press('Dictionary', 'tab');
  await press('Favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  expect(screen.getByText(/Tap the star on any word/)).toBeOnTheScreen();
});
